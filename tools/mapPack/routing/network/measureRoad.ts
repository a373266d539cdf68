import { getBearingDeg, getTurnAngleDeg } from '../../../../mobile/domain/geo/bearing'
import { getDistanceM } from '../../../../mobile/domain/geo/distance'
import type { LatLon } from '../../../../mobile/domain/geo/LatLon'
import { getLineBearingDeg, getPointAtDistance } from '../../../../mobile/domain/routing/routeGeometry'
import { BEARING_SAMPLE_LENGTH_M } from '../../../../mobile/domain/routing/turnDirection'

export interface RoadMeasures {
  lengthM: number
  midpoint: LatLon
  /** The bearing at which the forward edge leaves the road's first node. */
  forwardBearingDeg: number
  /** The bearing at which the backward edge leaves the road's last node. */
  backwardBearingDeg: number
  /** The sum of the changes of direction, to either side. */
  totalBendDeg: number
}

export const measureRoad = (points: LatLon[]): RoadMeasures => {
  const distancesM = [0]
  const bearingsDeg: number[] = []
  for (let index = 1; index < points.length; index++) {
    distancesM.push(distancesM[index - 1] + getDistanceM(points[index - 1], points[index]))
    if (distancesM[index] > distancesM[index - 1]) {
      bearingsDeg.push(getBearingDeg(points[index - 1], points[index]))
    }
  }
  const line = { lats: points.map(({ lat }) => lat), lons: points.map(({ lon }) => lon), distancesM }
  const lengthM = distancesM[points.length - 1]
  return {
    lengthM,
    midpoint: getPointAtDistance(line, lengthM / 2),
    forwardBearingDeg: getLineBearingDeg(line, 0, BEARING_SAMPLE_LENGTH_M),
    backwardBearingDeg: getLineBearingDeg(line, lengthM, lengthM - BEARING_SAMPLE_LENGTH_M),
    totalBendDeg: bearingsDeg
      .slice(1)
      .reduce((sumDeg, bearingDeg, index) => sumDeg + Math.abs(getTurnAngleDeg(bearingsDeg[index], bearingDeg)), 0),
  }
}
