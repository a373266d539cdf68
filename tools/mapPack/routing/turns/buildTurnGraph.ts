import { encodeTurn } from '../../../../mobile/domain/routing/graph/turnCodes'
import type { Territory } from '../../../../mobile/domain/routing/territory'
import { GrowableArray } from '../../GrowableArray'
import type { OsmData } from '../../osm/OsmData'
import { RoadNetwork } from '../network/RoadNetwork'
import { getCostPerM, getTurnCost } from '../profiles/costs'
import { type EdgeTraits, getEdgeTraits } from '../profiles/getEdgeTraits'
import type { ArcGraph } from './ArcGraph'
import { findLargestComponent } from './findLargestComponent'
import { listTurns } from './listTurns'
import { readRestrictions } from './readRestrictions'
import { RestrictionAutomaton } from './RestrictionAutomaton'

/** The graph that routes are searched in: a vertex is an edge of `network`, and an arc is a permitted turn. */
export interface TurnGraph {
  network: RoadNetwork
  edgeTraits: EdgeTraits[]
  /** The edge of each vertex. The first `network.edgeCount` vertices are the edges themselves. */
  vertexEdges: Uint32Array
  /** By edge: 1 when a car can drive from the national network to the edge and back. No arc touches any other. */
  isConnected: Uint8Array
  arcs: ArcGraph
}

const listArcs = (network: RoadNetwork, edgeTraits: EdgeTraits[], automaton: RestrictionAutomaton): ArcGraph => {
  const sources = new GrowableArray(Uint32Array)
  const targets = new GrowableArray(Uint32Array)
  const costs = new GrowableArray(Uint32Array)
  const turnCodes = new GrowableArray(Uint8Array)
  for (let vertex = 0; vertex < automaton.vertexCount; vertex++) {
    const edge = automaton.getEdge(vertex)
    const from = edgeTraits[edge]
    const edgeCost = Math.max(1, Math.round(network.getRoad(edge).lengthM * getCostPerM(from)))
    const passesGate = network.getNodeAccess(network.getEndNode(edge)) === 'destination'
    for (const { nextVertex, turn, angleDeg } of listTurns(network, automaton, vertex)) {
      const to = edgeTraits[automaton.getEdge(nextVertex)]
      sources.push(vertex)
      targets.push(nextVertex)
      costs.push(edgeCost + getTurnCost({ from, to, turn, angleDeg, passesGate }))
      turnCodes.push(encodeTurn(turn))
    }
  }
  return {
    vertexCount: automaton.vertexCount,
    sources: sources.getView(),
    targets: targets.getView(),
    costs: costs.getView(),
    turnCodes: turnCodes.getView(),
  }
}

const selectSubgraph = (graph: ArcGraph, hasVertex: (vertex: number) => boolean): ArcGraph => {
  const hasArc = (_: number, arc: number): boolean => hasVertex(graph.sources[arc]) && hasVertex(graph.targets[arc])
  return {
    vertexCount: graph.vertexCount,
    sources: graph.sources.filter(hasArc),
    targets: graph.targets.filter(hasArc),
    costs: graph.costs.filter(hasArc),
    turnCodes: graph.turnCodes.filter(hasArc),
  }
}

/** The same input always gives the same numbering. */
export const buildTurnGraph = (osm: OsmData, territory: Territory): TurnGraph => {
  const network = new RoadNetwork(osm, territory)
  const edgeTraits = getEdgeTraits(osm, network.roads)
  const automaton = new RestrictionAutomaton(network.edgeCount, readRestrictions(osm, network))
  const vertexEdges = new Uint32Array(automaton.vertexCount).map((_, vertex) => automaton.getEdge(vertex))
  const allArcs = listArcs(network, edgeTraits, automaton)

  const isConnected = new Uint8Array(network.edgeCount)
  for (const vertex of findLargestComponent(allArcs)) {
    isConnected[vertexEdges[vertex]] = 1
  }
  const arcs = selectSubgraph(allArcs, (vertex) => isConnected[vertexEdges[vertex]] === 1)
  return { network, edgeTraits, vertexEdges, isConnected, arcs }
}
