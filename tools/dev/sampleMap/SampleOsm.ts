import type { LatLon } from '../../../mobile/domain/geo/LatLon'
import type { OsmElement, OsmMember, OsmNodeElement, OsmTags } from '../../mapPack/osm/OsmElement'

/** `names` is `Georgian|English|Russian`. The builder transliterates those that are left out. */
export const toNameTags = (names: string): OsmTags => {
  const [name, english, russian] = names.split('|')
  return { name, ...(english && { 'name:en': english }), ...(russian && { 'name:ru': russian }) }
}

/** Collects OpenStreetMap elements. Equal points become one node, which is how ways connect. */
export class SampleOsm {
  readonly elements: OsmElement[] = []
  private readonly nodesByPoint = new Map<string, OsmNodeElement>()

  addNode({ lat, lon }: LatLon, tags: OsmTags = {}): number {
    const key = `${lat.toFixed(6)} ${lon.toFixed(6)}`
    let node = this.nodesByPoint.get(key)
    if (!node) {
      node = { type: 'node', id: this.getNextId(), lat, lon }
      this.nodesByPoint.set(key, node)
      this.elements.push(node)
    }
    node.tags = { ...node.tags, ...tags }
    return node.id
  }

  addWay(points: LatLon[], tags: OsmTags = {}): number {
    const refs = points.map((point) => this.addNode(point))
    const id = this.getNextId()
    this.elements.push({ type: 'way', id, refs, tags })
    return id
  }

  addArea(corners: LatLon[], tags: OsmTags): number {
    return this.addWay([...corners, corners[0]], tags)
  }

  addRelation(members: OsmMember[], tags: OsmTags, id = this.getNextId()): void {
    this.elements.push({ type: 'relation', id, members, tags })
  }

  /** The id of the first way that passes through all of `points`. */
  getWayId(points: LatLon[]): number {
    const nodeIds = points.map((point) => this.addNode(point))
    const way = this.elements.find(
      (element) => element.type === 'way' && nodeIds.every((id) => element.refs.includes(id)),
    )
    if (!way) {
      throw new Error(`No way passes through the points ${JSON.stringify(points)}`)
    }
    return way.id
  }

  /** Starts above the ids of the boundary relations. */
  private getNextId(): number {
    return 10_000_000 + this.elements.length
  }
}
