import fc from 'fast-check'
import { getBearingDeg, getTurnAngleDeg, movePoint } from '@/domain/geo/bearing'
import { getDistanceM } from '@/domain/geo/distance'
import { Polygon } from '@/domain/geo/Polygon'
import { projectOnSegment } from '@/domain/geo/segment'

const TBILISI = { lat: 41.7, lon: 44.8 }

describe('distances and bearings', () => {
  it('measures a degree of latitude', () => {
    expect(getDistanceM(TBILISI, { lat: 42.7, lon: 44.8 })).toBeCloseTo(111_195, 0)
  })

  it('recovers the distance and bearing of any short move', () => {
    fc.assert(
      fc.property(fc.nat(359), fc.integer({ min: 1, max: 2000 }), (bearingDeg, distanceM) => {
        const point = movePoint(TBILISI, bearingDeg, distanceM)

        expect(getDistanceM(TBILISI, point)).toBeCloseTo(distanceM, 0)
        expect(getTurnAngleDeg(bearingDeg, getBearingDeg(TBILISI, point))).toBeCloseTo(0, 1)
      }),
    )
  })

  it.each([
    [350, 10, 20],
    [10, 350, -20],
  ])('turns from %i to %i by %i degrees', (fromDeg, toDeg, expected) => {
    expect(getTurnAngleDeg(fromDeg, toDeg)).toBe(expected)
  })
})

describe('projectOnSegment', () => {
  it.each([
    ['beside it', 100, 0.4, 30],
    ['beyond its end', 20, 1, 36.06],
    ['of zero length', 0, 0, 50],
  ])('projects a point on a segment %s', (_, lengthM, fraction, distanceM) => {
    const point = movePoint(movePoint(TBILISI, 90, 40), 0, 30)

    expect(projectOnSegment(point, TBILISI, movePoint(TBILISI, 90, lengthM))).toMatchObject({
      fraction: expect.closeTo(fraction),
      distanceM: expect.closeTo(distanceM, 1),
    })
  })
})

describe('Polygon', () => {
  const createSquare = (min, max) =>
    [min, min, max, max, min].map((lat, index, lats) => ({ lat, lon: lats[(index + 1) % 4] }))
  const polygon = Polygon.fromRings([createSquare(0, 10), createSquare(4, 6)])

  it.each([
    ['inside', 2, 2, true],
    ['level with a vertex', 4, 2, true],
    ['in a hole', 5, 5, false],
    ['outside', 5, -1, false],
  ])('classifies a point %s', (_, lat, lon, expected) => {
    expect(polygon.containsPoint({ lat, lon })).toBe(expected)
  })

  it('finds a crossing between two points that are both inside', () => {
    expect(polygon.intersectsBoundary({ lat: 5, lon: 3 }, { lat: 5, lon: 7 })).toBe(true)
  })

  it('is restored from its arrays', () => {
    expect(Polygon.fromArrays(polygon.segments, polygon.indexBytes).containsPoint({ lat: 2, lon: 2 })).toBe(true)
  })
})
