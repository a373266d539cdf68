import type { Sections } from '../../../../mobile/domain/mapPack/sectionFormat'
import { HAZARD_TYPES } from '../../../../mobile/domain/routing/DrivingRoute'
import { isForwardEdge } from '../../../../mobile/domain/routing/graph/edges'
import { encodeLane } from '../../../../mobile/domain/routing/graph/laneMasks'
import type { RoadGeometry } from '../../../../mobile/domain/routing/graph/RoadGeometry'
import { type ANNOTATION_LAYOUT, NO_ELEVATION } from '../../../../mobile/domain/routing/routingFormat'
import type { ElevationModel } from '../../BuildStep'
import type { OsmData } from '../../osm/OsmData'
import type { RoadNetwork } from '../network/RoadNetwork'
import type { TurnGraph } from '../turns/buildTurnGraph'
import { findAverageSpeedParts } from './findAverageSpeedParts'
import { findHazards } from './findHazards'
import { RoadMatcher } from './RoadMatcher'

/** The terrain's height is not the road's inside a tunnel or on a bridge, so those junctions get none. */
const getStartElevationsM = (osm: OsmData, network: RoadNetwork, getElevationM: ElevationModel): Int16Array =>
  new Int16Array(network.edgeCount).map((_, edge) => {
    const node = network.getStartNode(edge)
    const ways = network.getEdgesFrom(node).map((junctionEdge) => network.getWay(junctionEdge))
    const isOnGround = !ways.every(({ isTunnel }) => isTunnel) && !ways.every(({ isBridge }) => isBridge)
    return Math.round((isOnGround ? getElevationM(osm.getPoint(node)) : null) ?? NO_ELEVATION)
  })

/** A way's arrows describe the junction at its end, so only its last edge in each direction carries them. */
const listLanes = (network: RoadNetwork): { edge: number; mask: number }[] => {
  const lanes: { edge: number; mask: number }[] = []
  for (let edge = 0; edge < network.edgeCount; edge++) {
    const { firstNode, lastNode } = network.getWay(edge)
    if (network.getEndNode(edge) === (isForwardEdge(edge) ? lastNode : firstNode)) {
      lanes.push(...network.getDirectionAttributes(edge).lanes.map((lane) => ({ edge, mask: encodeLane(lane) })))
    }
  }
  return lanes
}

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
    laneMasks: Uint16Array.from(lanes, ({ mask }) => mask),
  }
}
