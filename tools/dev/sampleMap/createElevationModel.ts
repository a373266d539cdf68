import { getDistanceM } from '../../../mobile/domain/geo/distance'
import type { LatLon } from '../../../mobile/domain/geo/LatLon'
import type { ElevationModel } from '../../mapPack/BuildStep'
import { interpolateGrid } from '../../mapPack/interpolateGrid'
import { parsePoint } from './geometry'
import { PASSES } from './hazards'
import { PEAKS } from './landscape'
import { TOWNS } from './towns'

const GRID = { south: 40.8, west: 39.7, stepDeg: 0.04, width: 182, height: 76 }

const KNOWN_ELEVATIONS = [
  ...TOWNS.map(([, point, , elevationM]) => ({ point: parsePoint(point), elevationM })),
  ...[...PEAKS, ...PASSES].map(([, point, elevationM]) => ({ point: parsePoint(point), elevationM })),
]

/** Inverse distance weighting. */
const estimateElevationM = (target: LatLon): number => {
  let weightedSum = 0
  let weightSum = 0
  for (const { point, elevationM } of KNOWN_ELEVATIONS) {
    const weight = (1 + getDistanceM(target, point)) ** -3
    weightedSum += weight * elevationM
    weightSum += weight
  }
  return weightedSum / weightSum
}

/** A smooth surface through the altitudes of the towns, passes and peaks. */
export const createElevationModel = (): ElevationModel => {
  const { south, west, stepDeg, width, height } = GRID
  const values = new Float32Array(width * height).map((_, index) =>
    estimateElevationM({ lat: south + Math.floor(index / width) * stepDeg, lon: west + (index % width) * stepDeg }),
  )
  const grid = { values, width, height, noDataValue: null }
  return ({ lat, lon }) => interpolateGrid(grid, (lon - west) / stepDeg, (lat - south) / stepDeg)
}
