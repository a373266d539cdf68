import type { TileLayerName } from '../../../mobile/domain/mapStyle/tileSchema'
import type { OsmData } from '../osm/OsmData'
import { simplifyLine } from '../simplifyLine'
import { createTagClassifier } from './createTagClassifier'
import { getLabelNames } from './labelText'
import { type TileFeature, toLineString } from './TileFeature'

type LineKind = 'river' | 'stream' | 'railway' | 'runway'

const LINES = createTagClassifier<LineKind>({
  river: ['waterway=river'],
  stream: ['waterway=stream|canal'],
  railway: ['railway=rail|narrow_gauge'],
  runway: ['aeroway=runway'],
})

const PLACEMENTS: Record<LineKind, { layer: TileLayerName; minZoom: number; toleranceM: number }> = {
  river: { layer: 'waterway', minZoom: 7, toleranceM: 3 },
  stream: { layer: 'waterway', minZoom: 14, toleranceM: 8 },
  railway: { layer: 'railway', minZoom: 10, toleranceM: 0.5 },
  runway: { layer: 'runway', minZoom: 10, toleranceM: 0.5 },
}

const SIDING_MIN_ZOOM = 14

/** The lines above ground that are not roads. */
export function* createLineFeatures(osm: OsmData): Generator<TileFeature> {
  for (const { tags, nodeIndexes } of osm.getWays(LINES.keys)) {
    const kind = LINES.findKind(tags)
    if (kind && tags.tunnel !== 'yes') {
      const { layer, minZoom, toleranceM } = PLACEMENTS[kind]
      yield {
        layer,
        minZoom: tags.service ? SIDING_MIN_ZOOM : minZoom,
        geometry: toLineString(simplifyLine(osm.getPoints(nodeIndexes), toleranceM)),
        properties: { kind, ...(kind === 'river' && getLabelNames(tags)) },
      }
    }
  }
}
