import fc from 'fast-check'
import { getBearingDeg, getBearingDifferenceDeg, getTurnAngleDeg, movePoint } from '@/domain/geo/bearing'
import { getDistanceM } from '@/domain/geo/distance'
import { projectOnSegment } from '@/domain/geo/segment'

const TBILISI = { lat: 41.7, lon: 44.8 }

describe('distances and bearings', () => {
  it('measures a degree of latitude', () => {
    expect(getDistanceM(TBILISI, { lat: 42.7, lon: 44.8 })).toBeCloseTo(111_195, 0)
  })

  const shortMove = fc.record({ bearingDeg: fc.nat(359), distanceM: fc.integer({ min: 1, max: 2000 }) })

  it('recovers the distance of any short move', () => {
    fc.assert(
      fc.property(shortMove, ({ bearingDeg, distanceM }) => {
        expect(getDistanceM(TBILISI, movePoint(TBILISI, bearingDeg, distanceM))).toBeCloseTo(distanceM, 0)
      }),
    )
  })

  it('recovers the bearing of any short move', () => {
    fc.assert(
      fc.property(shortMove, ({ bearingDeg, distanceM }) => {
        const actualDeg = getBearingDeg(TBILISI, movePoint(TBILISI, bearingDeg, distanceM))

        expect(getBearingDifferenceDeg(actualDeg, bearingDeg)).toBeCloseTo(0, 1)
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
