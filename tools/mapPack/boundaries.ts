import { type Bounds, getBounds } from '../../mobile/domain/geo/bounds'
import { Polygon } from '../../mobile/domain/geo/Polygon'
import type { Territory } from '../../mobile/domain/routing/territory'
import { type AreaRings, assembleRings } from './osm/assembleRings'
import type { OsmData } from './osm/OsmData'

export const BOUNDARY_RELATION_IDS = { georgia: 28699, abkhazia: 1152720, tskhinvaliRegion: 1152717 }

type BoundaryName = keyof typeof BOUNDARY_RELATION_IDS

export interface Boundaries extends Record<BoundaryName, AreaRings> {
  territory: Territory
  /** Of the whole country. */
  bounds: Bounds
}

const readBoundary = (osm: OsmData, name: BoundaryName): AreaRings => {
  const relationId = BOUNDARY_RELATION_IDS[name]
  const relation = osm.findRelation(relationId)
  if (!relation) {
    throw new Error(`Boundary relation ${relationId} (${name}) is missing from the extract`)
  }
  const rings = assembleRings(osm, relation)
  if (!rings) {
    throw new Error(`Boundary relation ${relationId} (${name}) is broken: its ways do not form closed rings`)
  }
  return rings
}

const createPolygon = (areas: AreaRings[]): Polygon =>
  Polygon.fromRings(areas.flatMap(({ outerRings, innerRings }) => [...outerRings, ...innerRings]))

/** Throws when a boundary is missing or broken, since a pack without it would route across the occupation line. */
export const readBoundaries = (osm: OsmData): Boundaries => {
  const georgia = readBoundary(osm, 'georgia')
  const abkhazia = readBoundary(osm, 'abkhazia')
  const tskhinvaliRegion = readBoundary(osm, 'tskhinvaliRegion')
  const territory = { country: createPolygon([georgia]), occupied: createPolygon([abkhazia, tskhinvaliRegion]) }
  return { georgia, abkhazia, tskhinvaliRegion, territory, bounds: getBounds(georgia.outerRings.flat()) }
}
