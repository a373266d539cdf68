import { movePoint } from '@/domain/geo/bearing'
import { NO_DEVIATION, updateDeviation } from '@/domain/guidance/deviation'

const ROUTE_POINT = { lat: 42, lon: 43.5 }

/** The route runs north. Each step is a fix's offset to the east and its course. */
const replaySteps = (...steps) =>
  steps.reduce((deviation, [offsetM, courseDeg]) => {
    const fix = { location: movePoint(ROUTE_POINT, 90, offsetM), accuracyM: 5, speedMps: 15, courseDeg }
    return updateDeviation(deviation, fix, { location: ROUTE_POINT, offsetM, courseErrorDeg: 0 }, 0)
  }, NO_DEVIATION)

describe('updateDeviation', () => {
  const OFFSETS_M = [0, 3, 6, 9, 12, 15, 18, 20, 22, 23, 24, 25]

  it('confirms a slip road that leaves at a shallow angle', () => {
    expect(replaySteps(...OFFSETS_M.map((offsetM) => [offsetM, 11])).isConfirmed).toBe(true)
  })

  it.each([
    ['follows the route', 0],
    ['points to the other side', 349],
  ])('takes the same offsets for drift when the course %s', (_title, courseDeg) => {
    expect(replaySteps(...OFFSETS_M.map((offsetM) => [offsetM, courseDeg])).isConfirmed).toBe(false)
  })

  it('confirms a slip road that heads away and then runs parallel', () => {
    expect(replaySteps([0, 0], [2, 25], [8, 25], [14, 25], [19, 25], [25, 0]).isConfirmed).toBe(true)
  })

  it('does not add up single course errors during a drift', () => {
    expect(replaySteps([0, 0], [12, 20], [14, 0], [16, 20], [18, 0], [19, 20], [21, 0]).isConfirmed).toBe(false)
  })
})
