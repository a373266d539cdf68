import { movePoint } from '@/domain/geo/bearing'
import { NO_DEVIATION, updateDeviation } from '@/domain/guidance/deviation'

const ROUTE_POINT = { lat: 42, lon: 43.5 }

/** The route runs north. Each step is a fix's offset to the east and its course. */
const replaySteps = (...steps) =>
  steps.reduce((deviation, [offsetM, courseDeg]) => {
    const fix = { location: movePoint(ROUTE_POINT, 90, offsetM), accuracyM: 5, speedMps: 15, courseDeg }
    return updateDeviation(deviation, fix, { location: ROUTE_POINT, offsetM, courseErrorDeg: courseDeg })
  }, NO_DEVIATION)

describe('updateDeviation', () => {
  it('confirms a slip road that heads away and then runs parallel', () => {
    expect(replaySteps([0, 0], [6, 25], [12, 25], [18, 25], [19, 0], [23, 0]).isConfirmed).toBe(true)
  })

  it('does not confirm the same offsets when the course never left the route', () => {
    expect(replaySteps([0, 0], [6, 0], [12, 0], [18, 0], [19, 0], [23, 0]).isConfirmed).toBe(false)
  })
})
