import { NO_ELEVATION } from '../../../../mobile/domain/routing/routingFormat'
import type { ElevationModel } from '../../BuildStep'
import type { OsmData } from '../../osm/OsmData'
import type { RoadNetwork } from '../network/RoadNetwork'

/** By edge. The terrain's height is not the road's inside a tunnel or on a bridge, so those junctions get none. */
export const getStartElevationsM = (osm: OsmData, network: RoadNetwork, getElevationM: ElevationModel): Int16Array =>
  new Int16Array(network.edgeCount).map((_, edge) => {
    const node = network.getStartNode(edge)
    const ways = network.getEdgesFrom(node).map((junctionEdge) => network.getWay(junctionEdge))
    if (ways.every(({ isTunnel }) => isTunnel) || ways.every(({ isBridge }) => isBridge)) {
      return NO_ELEVATION
    }
    return Math.round(getElevationM(osm.getPoint(node)) ?? NO_ELEVATION)
  })
