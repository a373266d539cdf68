import { getDistanceM, getMetersPerLonDegree, METERS_PER_LAT_DEGREE } from '../../../mobile/domain/geo/distance'
import type { Ring } from '../../../mobile/domain/geo/Polygon'

export const getRingAreaM2 = (ring: Ring): number => {
  let doubleArea = 0
  for (let index = 1; index < ring.length; index++) {
    doubleArea += (ring[index].lon - ring[index - 1].lon) * (ring[index].lat + ring[index - 1].lat)
  }
  return (Math.abs(doubleArea) / 2) * METERS_PER_LAT_DEGREE * getMetersPerLonDegree(ring[0].lat)
}

export const getRingLengthM = (ring: Ring): number =>
  ring.reduce((sum, point, index) => sum + getDistanceM(ring[index - 1] ?? point, point), 0)
