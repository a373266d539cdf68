import { getBearingDifferenceDeg } from '../../../../mobile/domain/geo/bearing'
import type { LatLon } from '../../../../mobile/domain/geo/LatLon'
import { type EdgePosition, findEdgePositions } from '../../../../mobile/domain/routing/graph/findEdgePositions'
import type { RoadGeometry } from '../../../../mobile/domain/routing/graph/RoadGeometry'
import { ROAD_TIERS } from '../../../../mobile/domain/routing/roadClass'
import type { TurnGraph } from '../turns/buildTurnGraph'

/** Covers the rounding of coordinates in the pack. */
const ON_ROAD_TOLERANCE_M = 0.3
/** A device between a main road and a lesser one belongs to the main road. */
const LESSER_ROAD_PENALTY_M = 20
const MIN_OPPOSITE_ANGLE_DEG = 150

/** Ties a node to the road that it is on or stands beside. */
export class RoadMatcher {
  constructor(
    private readonly graph: TurnGraph,
    private readonly geometry: RoadGeometry,
  ) {}

  /**
   * Returns the drivable directions of the road at `point`. Beside a dual carriageway, both carriageways match.
   * `radiusM` is how far from the road the point may be.
   */
  matchPoint(point: LatLon, radiusM = ON_ROAD_TOLERANCE_M): EdgePosition[] {
    const { network, isConnected } = this.graph
    const positions = findEdgePositions(this.geometry, point, radiusM).filter(({ edge }) => isConnected[edge])
    const onRoadPositions = positions.filter(({ distanceM }) => distanceM <= ON_ROAD_TOLERANCE_M)
    if (onRoadPositions.length > 0 || positions.length === 0) {
      return onRoadPositions
    }

    const [nearest, ...others] = positions.sort((left, right) => this.getScoreM(left) - this.getScoreM(right))
    const { roadClass, isOneWay } = network.getWay(nearest.edge)
    const opposite = others.find(({ edge, bearingDeg }) => {
      const way = network.getWay(edge)
      const isOpposite = getBearingDifferenceDeg(bearingDeg, nearest.bearingDeg) >= MIN_OPPOSITE_ANGLE_DEG
      return isOpposite && way.roadClass === roadClass && way.isOneWay === isOneWay
    })
    return opposite ? [nearest, opposite] : [nearest]
  }

  private getScoreM({ edge, distanceM }: EdgePosition): number {
    const { roadClass, isLink } = this.graph.network.getWay(edge)
    return distanceM + (isLink || ROAD_TIERS[roadClass] === 'local' ? LESSER_ROAD_PENALTY_M : 0)
  }
}
