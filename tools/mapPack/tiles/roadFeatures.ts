import type { LatLon } from '../../../mobile/domain/geo/LatLon'
import { toMercator } from '../../../mobile/domain/geo/mercator'
import type { RoadKind, RoadLevel } from '../../../mobile/domain/mapStyle/tileSchema'
import type { OsmData } from '../osm/OsmData'
import type { OsmTags } from '../osm/OsmElement'
import { getWayAccess } from '../routing/tags/access'
import { isUnpaved } from '../routing/tags/roadCondition'
import { simplifyLine } from '../simplifyLine'
import { createTagClassifier } from './createTagClassifier'
import { getLabelNames } from './labelText'
import { type TileFeature, toLineString, toPoint } from './TileFeature'

const ROADS = createTagClassifier<RoadKind>({
  motorway: ['highway=motorway|motorway_link'],
  trunk: ['highway=trunk|trunk_link'],
  primary: ['highway=primary|primary_link'],
  secondary: ['highway=secondary|secondary_link'],
  tertiary: ['highway=tertiary|tertiary_link'],
  minor: ['highway=unclassified|residential|living_street|road'],
  service: ['highway=service|pedestrian'],
  track: ['highway=track'],
})

const MIN_ZOOMS: Record<RoadKind, { line: number; label: number }> = {
  motorway: { line: 4, label: 13 },
  trunk: { line: 4, label: 12 },
  primary: { line: 6, label: 12 },
  secondary: { line: 7, label: 13 },
  tertiary: { line: 9, label: 13 },
  minor: { line: 12, label: 14 },
  service: { line: 14, label: 15 },
  track: { line: 13, label: 15 },
}

const ROAD_TOLERANCE_M = 0.3
const TRACK_TOLERANCE_M = 4

const LINK_MIN_ZOOM = 10
const MIN_SHIELD_ZOOMS = { international: 7, national: 10 }
const MAX_SHIELD_ZOOM = 14

/** Georgia's international roads are `ს 1`, and its national ones `შ 1`. */
const ROAD_NUMBER = /(?:^|;)\s*(ს|შ|S|Sh)[\s-]?(\d+)/

interface Road {
  kind: RoadKind
  tags: OsmTags
  points: LatLon[]
}

function* readRoads(osm: OsmData): Generator<Road> {
  for (const { tags, nodeIndexes } of osm.getWays(ROADS.keys)) {
    const kind = ROADS.findKind(tags)
    if (kind && tags.area !== 'yes') {
      yield { kind, tags, points: osm.getPoints(nodeIndexes) }
    }
  }
}

const getLevel = ({ bridge = 'no', tunnel = 'no' }: OsmTags): RoadLevel => {
  if (bridge !== 'no') {
    return 'bridge'
  }
  return tunnel === 'no' ? 'ground' : 'tunnel'
}

const createRoadLine = ({ kind, tags, points }: Road): TileFeature => {
  const isLink = tags.highway?.endsWith('_link')
  const isForwardClosed = getWayAccess(tags, 'forward') === 'closed'
  const isOneWay = isForwardClosed !== (getWayAccess(tags, 'backward') === 'closed')
  const line = simplifyLine(points, kind === 'track' ? TRACK_TOLERANCE_M : ROAD_TOLERANCE_M)
  return {
    layer: 'road',
    minZoom: Math.max(MIN_ZOOMS[kind].line, isLink ? LINK_MIN_ZOOM : 0),
    geometry: toLineString(isForwardClosed ? line.toReversed() : line),
    properties: {
      kind,
      level: getLevel(tags),
      ...(isLink && { isLink }),
      ...(isOneWay && { isOneWay }),
      ...(isUnpaved(tags) && { isUnpaved: true }),
    },
  }
}

/** Gives a road one shield in each quarter of a tile that it crosses. `claimedCells` records those that have one. */
function* createShields({ tags, points }: Road, claimedCells: Set<string>): Generator<TileFeature> {
  const [, prefix, digits] = ROAD_NUMBER.exec(tags.ref ?? '') ?? []
  if (!prefix) {
    return
  }
  const isInternational = prefix === 'ს' || prefix === 'S'
  const kind = isInternational ? 'international' : 'national'
  const properties = isInternational
    ? { kind, ka: `ს ${digits}`, en: `S${digits}`, ru: `S${digits}` }
    : { kind, ka: `შ ${digits}`, en: `Sh${digits}`, ru: `Sh${digits}` }

  for (const point of points) {
    const { x, y } = toMercator(point)
    let minZoom = Infinity
    for (let zoom = MAX_SHIELD_ZOOM; zoom >= MIN_SHIELD_ZOOMS[kind]; zoom--) {
      const key = `${properties.en} ${zoom} ${Math.floor(x * 2 ** (zoom + 1))} ${Math.floor(y * 2 ** (zoom + 1))}`
      if (claimedCells.has(key)) {
        break
      }
      claimedCells.add(key)
      minZoom = zoom
    }
    if (minZoom <= MAX_SHIELD_ZOOM) {
      yield { layer: 'roadNumber', minZoom, geometry: toPoint(point), properties }
    }
  }
}

export function* createRoadFeatures(osm: OsmData): Generator<TileFeature> {
  const claimedCells = new Set<string>()
  for (const road of readRoads(osm)) {
    yield createRoadLine(road)
    yield* createShields(road, claimedCells)
  }
}

export function* createStreetNameFeatures(osm: OsmData): Generator<TileFeature> {
  for (const { kind, tags, points } of readRoads(osm)) {
    const names = getLabelNames(tags)
    if (names) {
      const minZoom = MIN_ZOOMS[kind].label
      yield { layer: 'street', minZoom, geometry: toLineString(points), properties: { ...names, rank: minZoom } }
    }
  }
}
