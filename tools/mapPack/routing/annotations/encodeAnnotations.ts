import type { Sections } from '../../../../mobile/domain/mapPack/sectionFormat'
import { HAZARD_TYPES } from '../../../../mobile/domain/routing/DrivingRoute'
import { encodeLane } from '../../../../mobile/domain/routing/graph/laneMasks'
import type { RoadGeometry } from '../../../../mobile/domain/routing/graph/RoadGeometry'
import type { ANNOTATION_LAYOUT } from '../../../../mobile/domain/routing/routingFormat'
import type { ElevationModel } from '../../BuildStep'
import type { OsmData } from '../../osm/OsmData'
import type { TurnGraph } from '../turns/buildTurnGraph'
import { findAverageSpeedParts } from './findAverageSpeedParts'
import { findHazards } from './findHazards'
import { getStartElevationsM } from './getStartElevationsM'
import { listLanes } from './listLanes'
import { RoadMatcher } from './RoadMatcher'

export const encodeAnnotations = (
  osm: OsmData,
  graph: TurnGraph,
  geometry: RoadGeometry,
  getElevationM: ElevationModel | null,
): Sections<typeof ANNOTATION_LAYOUT> => {
  const matcher = new RoadMatcher(graph, geometry)
  const hazards = findHazards(osm, matcher).sort((left, right) => left.offsetM - right.offsetM)
  const parts = findAverageSpeedParts(osm, graph, matcher).sort((left, right) => left.startOffsetM - right.startOffsetM)
  const lanes = listLanes(graph.network)
  return {
    edgeStartElevationsM: getElevationM ? getStartElevationsM(osm, graph.network, getElevationM) : new Int16Array(),
    hazardEdges: Uint32Array.from(hazards, ({ edge }) => edge),
    hazardOffsetsM: Float32Array.from(hazards, ({ offsetM }) => offsetM),
    hazardTypes: Uint8Array.from(hazards, ({ type }) => HAZARD_TYPES.indexOf(type)),
    hazardValues: Uint16Array.from(hazards, ({ limitKmh, elevationM }) => limitKmh ?? elevationM ?? 0),
    averageSpeedEdges: Uint32Array.from(parts, ({ edge }) => edge),
    averageSpeedSectionIds: Uint16Array.from(parts, ({ sectionId }) => sectionId),
    averageSpeedStartOffsetsM: Float32Array.from(parts, ({ startOffsetM }) => startOffsetM),
    averageSpeedEndOffsetsM: Float32Array.from(parts, ({ endOffsetM }) => endOffsetM),
    averageSpeedLimitsKmh: Uint8Array.from(parts, ({ limitKmh }) => limitKmh),
    laneEdges: Uint32Array.from(lanes, ({ edge }) => edge),
    laneMasks: Uint16Array.from(lanes, encodeLane),
  }
}
