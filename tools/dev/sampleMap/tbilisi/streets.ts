import { getBearingDeg, movePoint } from '../../../../mobile/domain/geo/bearing'
import type { LatLon } from '../../../../mobile/domain/geo/LatLon'
import type { OsmTags } from '../../../mapPack/osm/OsmElement'
import { divideLine, parsePoints, smoothLine } from '../geometry'
import { toNameTags } from '../SampleOsm'
import { JUNCTIONS, LEFT_BANK, RIGHT_BANK } from './junctions'
import { EMBANKMENT_TAGS, RESIDENTIAL_GRIDS, ROUNDABOUTS, STREETS } from './streetTable'

export interface Street {
  tags: OsmTags
  points: LatLon[]
}

const BLOCK_LENGTH_M = 150
const BLOCK_DEPTH_M = 120
const RING_STEP_DEG = 15

const createRoundabouts = (): Street[] =>
  ROUNDABOUTS.map(({ names, junction, radiusM }) => ({
    tags: { ...toNameTags(names), highway: 'primary', junction: 'roundabout' },
    points: Array.from({ length: 360 / RING_STEP_DEG + 1 }, (_, step) =>
      movePoint(JUNCTIONS[junction], 360 - step * RING_STEP_DEG, radiusM),
    ),
  }))

/** Moves an end of a street from a roundabout's centre to its ring. */
const connectToRoundabouts = (points: LatLon[]): LatLon[] =>
  points.map((point, index) => {
    const roundabout = ROUNDABOUTS.find(({ junction }) => JUNCTIONS[junction] === point)
    if (!roundabout) {
      return point
    }
    const bearingDeg = getBearingDeg(point, points[index + 1] ?? points[index - 1])
    return movePoint(point, Math.round(bearingDeg / RING_STEP_DEG) * RING_STEP_DEG, roundabout.radiusM)
  })

const createGrid = (junctions: string, streetNames: string[]): Street[] => {
  const [start, end] = parsePoints(junctions, JUNCTIONS)
  const corners = divideLine([start, end], BLOCK_LENGTH_M).slice(1, -1)
  const rows = streetNames.map((_, rowIndex) =>
    corners.map((corner) => movePoint(corner, getBearingDeg(start, end) + 90, (rowIndex + 1) * BLOCK_DEPTH_M)),
  )
  return [
    ...rows.map((points, rowIndex) => ({ tags: { highway: 'residential', name: streetNames[rowIndex] }, points })),
    ...corners.map((corner, index) => ({
      tags: { highway: 'residential' },
      points: [corner, ...rows.map((row) => row[index])],
    })),
  ]
}

export const createStreets = (): Street[] => [
  ...STREETS.map(([names, tags, points]) => ({
    tags: { ...toNameTags(names), ...tags },
    points: divideLine(connectToRoundabouts(parsePoints(points, JUNCTIONS)), BLOCK_LENGTH_M),
  })),
  ...createRoundabouts(),
  {
    tags: { ...toNameTags('მარჯვენა სანაპირო|Right Embankment|Правая набережная'), ...EMBANKMENT_TAGS },
    points: smoothLine(RIGHT_BANK, 80),
  },
  {
    tags: { ...toNameTags('მარცხენა სანაპირო|Left Embankment|Левая набережная'), ...EMBANKMENT_TAGS },
    points: smoothLine(LEFT_BANK, 80),
  },
  ...RESIDENTIAL_GRIDS.flatMap(([junctions, streetNames]) => createGrid(junctions, streetNames)),
]
