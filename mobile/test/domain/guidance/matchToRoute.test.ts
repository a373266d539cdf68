import fc from 'fast-check'
import { projectOnSegment } from '@/domain/geo/segment'
import { matchToRoute } from '@/domain/guidance/matchToRoute'
import { createGridRoute, getGridPoint } from '../../support/drives'

const pointArbitrary = fc.tuple(fc.nat(1000), fc.nat(1000))
const stepArbitrary = fc.tuple(fc.integer({ min: -40, max: 60 }), fc.integer({ min: -40, max: 60 }))
const WHOLE_ROUTE = { startM: 0, endM: Infinity, expectedM: Infinity }

describe('matchToRoute', () => {
  it('finds the nearest segment of any winding route', () => {
    fc.assert(
      fc.property(
        fc.array(stepArbitrary, { minLength: 50, maxLength: 100 }),
        pointArbitrary,
        (steps, [carEastM, carNorthM]) => {
          const points = [[0, 0]]
          steps.forEach(([eastM, northM], index) => points.push([points[index][0] + eastM, points[index][1] + northM]))
          const car = getGridPoint(carEastM, carNorthM)
          const offsetsM = steps.map(
            (_, index) =>
              projectOnSegment(car, getGridPoint(...points[index]), getGridPoint(...points[index + 1])).distanceM,
          )

          const match = matchToRoute(createGridRoute(points).geometry, car, null, WHOLE_ROUTE)

          expect(match.offsetM).toBeCloseTo(Math.min(...offsetsM), 1)
        },
      ),
    )
  })
})
