import { getBearingDeg, movePoint } from '../../../../mobile/domain/geo/bearing'
import type { LatLon } from '../../../../mobile/domain/geo/LatLon'
import { Polygon } from '../../../../mobile/domain/geo/Polygon'
import { projectOnSegment } from '../../../../mobile/domain/geo/segment'
import { divideLine } from '../geometry'
import type { SampleOsm } from '../SampleOsm'
import type { Street } from './streets'

const PLOT_WIDTH_M = 37
const SETBACK_M = 32
const HALF_DIAGONAL_M = 19
const CORNER_ANGLES_DEG = [40, 140, 220, 320]
const CLEARANCE_M = SETBACK_M - 1

/** No segment of a street is longer, so one that starts further away is not near. */
const MAX_SEGMENT_LAT_DEG = 0.003

const isNearLine = (point: LatLon, line: LatLon[]): boolean =>
  line.some(
    (start, index) =>
      Math.abs(start.lat - point.lat) < MAX_SEGMENT_LAT_DEG &&
      projectOnSegment(point, start, line[index + 1] ?? start).distanceM < CLEARANCE_M,
  )

/** Lines the named streets with numbered houses, clear of other streets, each other and `openAreas`. */
export const addBuildings = (osm: SampleOsm, streets: Street[], openAreas: LatLon[][]): void => {
  const openGround = Polygon.fromRings(openAreas.map((corners) => [...corners, corners[0]]))
  const obstacles = streets.map(({ points }) => points)
  const houseCounts = new Map<string, number>()

  const addHouse = (streetName: string, center: LatLon, bearingDeg: number): void => {
    if (openGround.containsPoint(center) || obstacles.some((line) => isNearLine(center, line))) {
      return
    }
    const houseNumber = (houseCounts.get(streetName) ?? 0) + 1
    houseCounts.set(streetName, houseNumber)
    obstacles.push([center])
    osm.addArea(
      CORNER_ANGLES_DEG.map((angleDeg) =>
        movePoint(center, bearingDeg + angleDeg, HALF_DIAGONAL_M - (houseNumber % 3) * 2),
      ),
      { building: 'yes', 'addr:street': streetName, 'addr:housenumber': String(houseNumber) },
    )
  }

  for (const { tags, points } of streets) {
    if (!tags.name || tags.junction === 'roundabout') {
      continue
    }
    const plots = divideLine(points, PLOT_WIDTH_M)
    for (let index = 1; index < plots.length; index++) {
      const bearingDeg = getBearingDeg(plots[index - 1], plots[index])
      addHouse(tags.name, movePoint(plots[index], bearingDeg - 90, SETBACK_M), bearingDeg)
      addHouse(tags.name, movePoint(plots[index], bearingDeg + 90, SETBACK_M), bearingDeg)
    }
  }
}
