import { COORDINATE_SCALE, type LatLon } from '../../../mobile/domain/geo/LatLon'
import { GrowableArray } from '../GrowableArray'
import { ElementTable } from './ElementTable'
import {
  type OsmElement,
  type OsmMember,
  type OsmNodeElement,
  type OsmTags,
  type OsmWayElement,
  sortElements,
} from './OsmElement'

export interface OsmNode extends LatLon {
  id: number
  /** From 0 up to `nodeCount`. */
  nodeIndex: number
  tags: OsmTags
}

export interface OsmWay {
  id: number
  /** At least two. A closed way ends with its first node. */
  nodeIndexes: Uint32Array
  tags: OsmTags
}

export interface OsmRelation {
  id: number
  members: OsmMember[]
  tags: OsmTags
}

/**
 * An extract in typed arrays: 20 bytes a node, 4 a way's node and 8 a tag.
 * The getters create objects as they iterate, so a caller should keep only what it needs.
 */
export class OsmData {
  private readonly nodes = new ElementTable()
  private readonly nodeLats = new GrowableArray(Int32Array)
  private readonly nodeLons = new GrowableArray(Int32Array)
  private readonly ways = new ElementTable()
  private readonly wayNodeOffsets = new GrowableArray(Uint32Array)
  private readonly wayNodeIndexes = new GrowableArray(Uint32Array)
  private readonly relations = new Map<number, OsmRelation>()

  constructor() {
    this.wayNodeOffsets.push(0)
  }

  /** Accepts `elements` in any order. */
  static fromElements(elements: readonly OsmElement[]): OsmData {
    const osm = new OsmData()
    sortElements(elements).forEach((element) => osm.addElement(element))
    return osm
  }

  get nodeCount(): number {
    return this.nodes.count
  }

  /** Nodes must precede ways, and each must be in ascending order of id. */
  addElement(element: OsmElement): void {
    if (element.type === 'node') {
      this.addNode(element)
    } else if (element.type === 'way') {
      this.addWay(element)
    } else {
      this.relations.set(element.id, { id: element.id, members: element.members, tags: element.tags ?? {} })
    }
  }

  /** The nodes that have a tag with any of `keys`. */
  *getNodes(keys: readonly string[]): Generator<OsmNode> {
    for (const nodeIndex of this.nodes.findIndexesWithAnyKey(keys)) {
      yield this.getNode(nodeIndex)
    }
  }

  /** The ways that have a tag with any of `keys`. */
  *getWays(keys: readonly string[]): Generator<OsmWay> {
    for (const wayIndex of this.ways.findIndexesWithAnyKey(keys)) {
      yield this.getWay(wayIndex)
    }
  }

  /** The relations that have a tag with any of `keys`. */
  getRelations(keys: readonly string[]): OsmRelation[] {
    return [...this.relations.values()].filter(({ tags }) => keys.some((key) => key in tags))
  }

  findNode(id: number): OsmNode | null {
    const nodeIndex = this.nodes.findIndex(id)
    return nodeIndex === null ? null : this.getNode(nodeIndex)
  }

  findWay(id: number): OsmWay | null {
    const wayIndex = this.ways.findIndex(id)
    return wayIndex === null ? null : this.getWay(wayIndex)
  }

  findRelation(id: number): OsmRelation | null {
    return this.relations.get(id) ?? null
  }

  getPoint(nodeIndex: number): LatLon {
    return {
      lat: this.nodeLats.get(nodeIndex) / COORDINATE_SCALE,
      lon: this.nodeLons.get(nodeIndex) / COORDINATE_SCALE,
    }
  }

  getPoints(nodeIndexes: ArrayLike<number>): LatLon[] {
    const points: LatLon[] = []
    for (let index = 0; index < nodeIndexes.length; index++) {
      points.push(this.getPoint(nodeIndexes[index]))
    }
    return points
  }

  private addNode(node: OsmNodeElement): void {
    if (this.ways.count > 0) {
      throw new Error(`Nodes must precede ways, but node ${node.id} follows a way`)
    }
    this.nodes.addElement(node)
    this.nodeLats.push(Math.round(node.lat * COORDINATE_SCALE))
    this.nodeLons.push(Math.round(node.lon * COORDINATE_SCALE))
  }

  /** Of a way that the extract clips, keeps the longest run of present nodes: bridging a gap would invent a road. */
  private addWay(way: OsmWayElement): void {
    let longestRun: number[] = []
    let currentRun: number[] = []
    for (const ref of way.refs) {
      const nodeIndex = this.nodes.findIndex(ref)
      if (nodeIndex === null) {
        currentRun = []
      } else {
        currentRun.push(nodeIndex)
      }
      if (currentRun.length > longestRun.length) {
        longestRun = currentRun
      }
    }
    if (longestRun.length >= 2) {
      this.ways.addElement(way)
      longestRun.forEach((nodeIndex) => this.wayNodeIndexes.push(nodeIndex))
      this.wayNodeOffsets.push(this.wayNodeIndexes.length)
    }
  }

  private getNode(nodeIndex: number): OsmNode {
    const { lat, lon } = this.getPoint(nodeIndex)
    return { id: this.nodes.getId(nodeIndex), nodeIndex, lat, lon, tags: this.nodes.getTags(nodeIndex) }
  }

  private getWay(wayIndex: number): OsmWay {
    const { wayNodeOffsets } = this
    return {
      id: this.ways.getId(wayIndex),
      nodeIndexes: this.wayNodeIndexes.getView(wayNodeOffsets.get(wayIndex), wayNodeOffsets.get(wayIndex + 1)),
      tags: this.ways.getTags(wayIndex),
    }
  }
}
