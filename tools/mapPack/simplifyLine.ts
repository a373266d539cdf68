import type { LatLon } from '../../mobile/domain/geo/LatLon'
import { projectOnSegment } from '../../mobile/domain/geo/segment'

/** Douglas-Peucker. `line` has at least two points. */
export const simplifyLine = (line: LatLon[], toleranceM: number): LatLon[] => {
  const start = line[0]
  const end = line[line.length - 1]
  let splitIndex = 0
  let maxDistanceM = toleranceM
  for (let index = 1; index < line.length - 1; index++) {
    const { distanceM } = projectOnSegment(line[index], start, end)
    if (distanceM > maxDistanceM) {
      splitIndex = index
      maxDistanceM = distanceM
    }
  }
  if (splitIndex === 0) {
    return [start, end]
  }
  return [
    ...simplifyLine(line.slice(0, splitIndex + 1), toleranceM),
    ...simplifyLine(line.slice(splitIndex), toleranceM).slice(1),
  ]
}
