// Builds a contraction hierarchy: removes the vertices one by one, least important first, and adds shortcuts that
// preserve the costs between those that remain. Priorities are re-evaluated lazily, when a vertex heads the queue.
import FlatQueue from 'flatqueue'
import type { ArcGraph } from '../turns/ArcGraph'
import { ContractionGraph } from './ContractionGraph'
import { ShortcutFinder } from './ShortcutFinder'

const PROGRESS_STEP_COUNT = 5

export const contractGraph = (arcs: ArcGraph, reportPercent: (percent: number) => void): ContractionGraph => {
  const graph = new ContractionGraph(arcs)
  const shortcutFinder = new ShortcutFinder(graph.outgoing, graph.incoming)
  const queue = new FlatQueue<number>()
  for (let vertex = 0; vertex < arcs.vertexCount; vertex++) {
    queue.push(vertex, graph.getPriority(vertex, shortcutFinder.findShortcuts(vertex)))
  }

  const progressInterval = Math.ceil(arcs.vertexCount / PROGRESS_STEP_COUNT)
  for (let vertex = queue.pop(); vertex !== undefined; vertex = queue.pop()) {
    const shortcuts = shortcutFinder.findShortcuts(vertex)
    const priority = graph.getPriority(vertex, shortcuts)
    if (priority > (queue.peekValue() ?? Infinity)) {
      queue.push(vertex, priority)
      continue
    }
    graph.removeVertex(vertex, shortcuts)
    if (queue.length % progressInterval === 0) {
      reportPercent(Math.round(100 * (1 - queue.length / arcs.vertexCount)))
    }
  }
  return graph
}
