import fc from 'fast-check'
import { getTurnAngleDeg, movePoint } from '@/domain/geo/bearing'
import { getReturnPath } from '@/domain/parking/parkingSpot'

const PARKED = { location: { lat: 41.7, lon: 44.8 }, accuracyM: 6 }

const walkFromCar = (bearingDeg, distanceM) => ({
  location: movePoint(PARKED.location, bearingDeg, distanceM),
  accuracyM: 8,
})

describe('getReturnPath', () => {
  it('measures the distance walked', () => {
    expect(getReturnPath(walkFromCar(30, 100), PARKED, 0).distanceM).toBeCloseTo(100, 1)
  })

  it('points behind a walker who faces away from the car, in any direction', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 359 }), (bearingDeg) => {
        const { arrowDeg } = getReturnPath(walkFromCar(bearingDeg, 100), PARKED, bearingDeg)

        expect(getTurnAngleDeg(180, arrowDeg)).toBeCloseTo(0, 1)
      }),
    )
  })

  it.each([
    [0, 'ahead'],
    [10, 'ahead'],
    [90, 'left'],
    [315, 'aheadRight'],
    [null, 'north'],
  ])('names a car to the north, at heading %s, as %s', (headingDeg, expected) => {
    expect(getReturnPath(walkFromCar(180, 100), PARKED, headingDeg).direction).toBe(expected)
  })

  it.each([
    [9, true],
    [11, false],
  ])('with a combined error of 10 m, %d m is nearby: %s', (distanceM, expected) => {
    expect(getReturnPath(walkFromCar(0, distanceM), PARKED, 0).isNearby).toBe(expected)
  })
})
