// Kosaraju's algorithm for strongly connected components, with explicit stacks.
import { groupIndexes } from '../groupIndexes'
import type { ArcGraph } from './ArcGraph'

const listInPostorder = ({ vertexCount, sources, targets }: ArcGraph): number[] => {
  const { offsets, indexes: arcs } = groupIndexes(sources, vertexCount)
  const nextOffsets = offsets.slice()
  const isVisited = new Uint8Array(vertexCount)
  const postorder: number[] = []
  const stack: number[] = []
  const visitVertex = (vertex: number): void => {
    if (!isVisited[vertex]) {
      isVisited[vertex] = 1
      stack.push(vertex)
    }
  }

  for (let root = 0; root < vertexCount; root++) {
    visitVertex(root)
    while (stack.length > 0) {
      const vertex = stack[stack.length - 1]
      if (nextOffsets[vertex] < offsets[vertex + 1]) {
        visitVertex(targets[arcs[nextOffsets[vertex]++]])
      } else {
        postorder.push(vertex)
        stack.pop()
      }
    }
  }
  return postorder
}

/** The vertices of the largest set in which each can be reached from every other. */
export const findLargestComponent = (graph: ArcGraph): number[] => {
  const { offsets, indexes: arcs } = groupIndexes(graph.targets, graph.vertexCount)
  const isAssigned = new Uint8Array(graph.vertexCount)
  let largestComponent: number[] = []

  for (const root of listInPostorder(graph).reverse()) {
    if (isAssigned[root]) {
      continue
    }
    isAssigned[root] = 1
    const component = [root]
    for (const vertex of component) {
      for (let offset = offsets[vertex]; offset < offsets[vertex + 1]; offset++) {
        const source = graph.sources[arcs[offset]]
        if (!isAssigned[source]) {
          isAssigned[source] = 1
          component.push(source)
        }
      }
    }
    if (component.length > largestComponent.length) {
      largestComponent = component
    }
  }
  return largestComponent
}
