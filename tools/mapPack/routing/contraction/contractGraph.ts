// Builds a contraction hierarchy: removes the vertices one by one, least important first, and adds shortcuts that
// preserve the costs between those that remain. Priorities are re-evaluated lazily, when a vertex heads the queue.
import FlatQueue from 'flatqueue'
import { encodeArc } from '../../../../mobile/domain/routing/graph/arcEncoding'
import { TURN_CODE_COUNT } from '../../../../mobile/domain/routing/graph/turnCodes'
import { GrowableArray } from '../../GrowableArray'
import type { ArcGraph } from '../turns/ArcGraph'
import { ARC_SIZE, ArcLists, COST, HOP_COUNT, NEIGHBOR, PAYLOAD } from './ArcLists'
import { type Shortcut, ShortcutFinder } from './ShortcutFinder'

const LEVEL_WEIGHT = 1
const ARC_RATIO_WEIGHT = 4
const HOP_RATIO_WEIGHT = 2
const PROGRESS_STEP_COUNT = 5

export interface ContractedGraph {
  arcListOffsets: Uint32Array
  arcWords: Int32Array
}

class Contraction {
  private readonly outgoing: ArcLists
  private readonly incoming: ArcLists
  readonly shortcutFinder: ShortcutFinder
  /** The height of the hierarchy below each vertex. */
  private readonly levels: Uint16Array

  constructor({ vertexCount, sources, targets, costs, turnCodes }: ArcGraph) {
    this.outgoing = new ArcLists(vertexCount)
    this.incoming = new ArcLists(vertexCount)
    this.shortcutFinder = new ShortcutFinder(this.outgoing, this.incoming)
    this.levels = new Uint16Array(vertexCount)
    sources.forEach((source, arc) => {
      this.addArc({ source, target: targets[arc], cost: costs[arc], hopCount: 1 }, turnCodes[arc])
    })
  }

  /** Low for a vertex whose removal shrinks the graph and keeps the hierarchy flat. */
  getPriority(vertex: number, shortcuts: Shortcut[]): number {
    let arcCount = 1
    let hopCount = 1
    for (const { values, starts, ends } of [this.outgoing, this.incoming]) {
      for (let offset = starts[vertex]; offset < ends[vertex]; offset += ARC_SIZE) {
        arcCount++
        hopCount += values[offset + HOP_COUNT]
      }
    }
    const shortcutHopCount = shortcuts.reduce((sum, shortcut) => sum + shortcut.hopCount, 0)
    return (
      LEVEL_WEIGHT * this.levels[vertex] +
      (ARC_RATIO_WEIGHT * shortcuts.length) / arcCount +
      (HOP_RATIO_WEIGHT * shortcutHopCount) / hopCount
    )
  }

  /** The vertex keeps its own lists, which from now on hold exactly its arcs to and from higher ranks. */
  removeVertex(vertex: number, shortcuts: Shortcut[]): void {
    this.detachFromNeighbors(vertex, this.outgoing, this.incoming)
    this.detachFromNeighbors(vertex, this.incoming, this.outgoing)
    shortcuts.forEach((shortcut) => this.addArc(shortcut, vertex + TURN_CODE_COUNT))
  }

  encodeLists(): ContractedGraph {
    const offsets = new GrowableArray(Uint32Array)
    const words = new GrowableArray(Int32Array)
    offsets.push(0)
    for (const vertex of this.levels.keys()) {
      for (const { values, starts, ends } of [this.outgoing, this.incoming]) {
        for (let offset = starts[vertex]; offset < ends[vertex]; offset += ARC_SIZE) {
          const arcWords = encodeArc(values[offset + NEIGHBOR], values[offset + COST], values[offset + PAYLOAD])
          arcWords.forEach((word) => words.push(word))
        }
        offsets.push(words.length)
      }
    }
    return { arcListOffsets: offsets.getView(), arcWords: words.getView() }
  }

  private addArc({ source, target, cost, hopCount }: Shortcut, payload: number): void {
    this.outgoing.addArc(source, target, cost, payload, hopCount)
    this.incoming.addArc(target, source, cost, payload, hopCount)
  }

  private detachFromNeighbors(vertex: number, { values, starts, ends }: ArcLists, neighborLists: ArcLists): void {
    for (let offset = starts[vertex]; offset < ends[vertex]; offset += ARC_SIZE) {
      const neighbor = values[offset + NEIGHBOR]
      neighborLists.removeArc(neighbor, vertex)
      this.levels[neighbor] = Math.max(this.levels[neighbor], this.levels[vertex] + 1)
    }
  }
}

export const contractGraph = (graph: ArcGraph, reportPercent: (percent: number) => void): ContractedGraph => {
  const contraction = new Contraction(graph)
  const queue = new FlatQueue<number>()
  for (let vertex = 0; vertex < graph.vertexCount; vertex++) {
    queue.push(vertex, contraction.getPriority(vertex, contraction.shortcutFinder.findShortcuts(vertex)))
  }

  const progressInterval = Math.ceil(graph.vertexCount / PROGRESS_STEP_COUNT)
  for (let vertex = queue.pop(); vertex !== undefined; vertex = queue.pop()) {
    const shortcuts = contraction.shortcutFinder.findShortcuts(vertex)
    const priority = contraction.getPriority(vertex, shortcuts)
    if (priority > (queue.peekValue() ?? Infinity)) {
      queue.push(vertex, priority)
      continue
    }
    contraction.removeVertex(vertex, shortcuts)
    if (queue.length % progressInterval === 0) {
      reportPercent(Math.round(100 * (1 - queue.length / graph.vertexCount)))
    }
  }
  return contraction.encodeLists()
}
