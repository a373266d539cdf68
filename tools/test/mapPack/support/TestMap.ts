import { movePoint } from '../../../../mobile/domain/geo/bearing'
import { createMemoryReader } from '../../../../mobile/domain/mapPack/ByteRangeReader'
import { openRouter } from '../../../../mobile/domain/routing/openRouter'
import { BOUNDARY_RELATION_IDS, readBoundaries } from '../../../mapPack/boundaries'
import { OsmData } from '../../../mapPack/osm/OsmData'
import { encodeRoutingFiles } from '../../../mapPack/routing/buildRouting'

export const NIGHT_TIME_MS = Date.parse('2027-01-13T01:00:00+04:00')

const RURAL_ORIGIN = { lat: 42, lon: 43.5 }
const FIRST_ID = 2 ** 33

/**
 * A map in metres east and north of `origin`. Nodes are named by one letter, and a way by its nodes: `abc`.
 * The border is 50 km from the origin, and occupied territory lies from 20 km to 30 km east.
 */
export class TestMap {
  elements = []
  private ids = new Map()

  constructor(
    private positions,
    ways = {},
    private origin = RURAL_ORIGIN,
  ) {
    Object.keys(positions).forEach((name) => this.addElement({ type: 'node', ...this.getPoint(name) }, name))
    Object.entries(ways).forEach(([nodeNames, tags]) => this.addWay([...nodeNames], tags))
    this.addBoundary(BOUNDARY_RELATION_IDS.georgia, [-50_000, -50_000, 50_000, 50_000])
    this.addBoundary(BOUNDARY_RELATION_IDS.tskhinvaliRegion, [20_000, -5000, 30_000, 5000])
    this.addBoundary(BOUNDARY_RELATION_IDS.abkhazia, [-45_000, 40_000, -40_000, 45_000])
  }

  /** `position` is a node's name or a pair of offsets. */
  getPoint(position) {
    const [eastM, northM] = typeof position === 'string' ? this.positions[position] : position
    return movePoint(movePoint(this.origin, 90, eastM), 0, northM)
  }

  addWay(nodeNames, tags) {
    const refs = nodeNames.map((name) => this.ids.get(name))
    this.addElement({ type: 'way', refs, tags: { highway: 'residential', ...tags } }, nodeNames.join(''))
    return this
  }

  tagNode(name, tags) {
    this.findElement(name).tags = tags
    return this
  }

  /** `roles` maps each role to the names of its members, separated by spaces. */
  addRelation(tags, roles) {
    const members = Object.entries(roles).flatMap(([role, names]) =>
      names.split(' ').map((name) => ({ type: this.findElement(name).type, ref: this.ids.get(name), role })),
    )
    this.addElement({ type: 'relation', members, tags })
    return this
  }

  buildFiles({ buildId = 'test', getElevationM = null } = {}) {
    const osm = OsmData.fromElements(this.elements)
    return encodeRoutingFiles({ buildId, osm, boundaries: readBoundaries(osm), getElevationM, reportProgress() {} })
  }

  findRoute(from, to, { getElevationM, ...request } = {}) {
    const { base, streetNames } = this.buildFiles({ getElevationM })
    const endpoints = { origin: this.getPoint(from), destination: this.getPoint(to) }
    const router = openRouter(createMemoryReader(base), createMemoryReader(streetNames))
    return router.findRoute({ ...endpoints, departureTimeMs: NIGHT_TIME_MS, ...request })
  }

  getRoute(from, to, options?) {
    return this.findRoute(from, to, options).route
  }

  /** The names of the nodes that the route passes, in order. */
  getRouteNodes(from, to, options?) {
    const { lats, lons } = this.getRoute(from, to, options).geometry
    const isAt = (name, index) =>
      Math.hypot(this.getPoint(name).lat - lats[index], this.getPoint(name).lon - lons[index]) < 1e-5
    const names = lats.map((_, index) => Object.keys(this.positions).find((name) => isAt(name, index)))
    return names.filter((name, index) => name !== names[index - 1]).join('')
  }

  /** The manoeuvres between departure and arrival, such as `turn left` and `roundabout 2`. */
  getInstructions(from, to, options?) {
    return this.getRoute(from, to, options)
      .maneuvers.slice(1, -1)
      .map(({ type, direction, roundaboutExit }) => `${type} ${roundaboutExit?.exitNumber ?? direction}`)
  }

  findElement(name) {
    return this.elements.find(({ id }) => id === this.ids.get(name))
  }

  private addElement(element, name?) {
    const id = FIRST_ID + this.elements.length
    this.elements.push({ id, ...element })
    this.ids.set(name, id)
    return id
  }

  private addBoundary(id, [west, south, east, north]) {
    const addCorner = (...position) => this.addElement({ type: 'node', ...this.getPoint(position) })
    const refs = [addCorner(west, south), addCorner(east, south), addCorner(east, north), addCorner(west, north)]
    const ref = this.addElement({ type: 'way', refs: [...refs, refs[0]] })
    this.addElement({ type: 'relation', id, members: [{ type: 'way', ref, role: 'outer' }] })
  }
}
