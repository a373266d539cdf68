import { getBearingDeg, movePoint } from '../../../mobile/domain/geo/bearing'
import { getDistanceM } from '../../../mobile/domain/geo/distance'
import type { LatLon } from '../../../mobile/domain/geo/LatLon'
import { interpolatePoint } from '../../../mobile/domain/geo/segment'

/** Parses points that white space separates. Each is `lat,lon` or a key of `namedPoints`. */
export const parsePoints = (text: string, namedPoints: Record<string, LatLon> = {}): LatLon[] =>
  text
    .trim()
    .split(/\s+/)
    .map((token) => {
      const [lat, lon] = token.split(',').map(Number)
      if (!namedPoints[token] && !(lat && lon)) {
        throw new Error(`Unknown point "${token}"`)
      }
      return namedPoints[token] ?? { lat, lon }
    })

export const parsePoint = (text: string): LatLon => parsePoints(text)[0]

const listFractions = (start: LatLon, end: LatLon, stepM: number): number[] => {
  const stepCount = Math.max(1, Math.round(getDistanceM(start, end) / stepM))
  return Array.from({ length: stepCount }, (_, step) => step / stepCount)
}

/** Adds evenly spaced points, about `stepM` apart, between each two `points`. */
export const divideLine = (points: LatLon[], stepM: number): LatLon[] =>
  points.flatMap((start, index) => {
    const end = points[index + 1]
    return end ? listFractions(start, end, stepM).map((fraction) => interpolatePoint(start, end, fraction)) : start
  })

const getDirectionDeg = (points: LatLon[], index: number): number =>
  getBearingDeg(points[index - 1] ?? points[index], points[index + 1] ?? points[index])

/** Like `divideLine`, along cubic Bézier curves through `points`. */
export const smoothLine = (points: LatLon[], stepM: number): LatLon[] =>
  points.flatMap((start, index) => {
    const end = points[index + 1]
    if (!end) {
      return start
    }
    const handleM = getDistanceM(start, end) / 4
    const startHandle = movePoint(start, getDirectionDeg(points, index), handleM)
    const endHandle = movePoint(end, getDirectionDeg(points, index + 1), -handleM)
    return listFractions(start, end, stepM).map((fraction) => {
      const blend = (from: LatLon, to: LatLon): LatLon => interpolatePoint(from, to, fraction)
      const middle = blend(startHandle, endHandle)
      return blend(blend(blend(start, startHandle), middle), blend(middle, blend(endHandle, end)))
    })
  })

/** Shifts each point to the right of the line by `getOffsetM(index)`. */
export const offsetLine = (points: LatLon[], getOffsetM: (index: number) => number): LatLon[] =>
  points.map((point, index) => movePoint(point, getDirectionDeg(points, index) + 90, getOffsetM(index)))

/** The outline of a strip along `points`. */
export const createStrip = (points: LatLon[], getHalfWidthM: (index: number) => number): LatLon[] => [
  ...offsetLine(points, getHalfWidthM),
  ...offsetLine(points.toReversed(), getHalfWidthM),
]
