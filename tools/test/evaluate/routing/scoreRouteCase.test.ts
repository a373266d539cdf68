import { scoreNoRouteCase, scoreRouteCase } from '../../../evaluate/routing/scoreRouteCase'

const ENTRY = { lat: 41.7, lon: 44.8 }
const REFUSAL = { status: 'noRoute', reason: 'occupiedTerritory', endpoint: 'destination' }

const createResult = (distanceM, exitNumber, location = ENTRY) => ({
  status: 'found',
  route: { distanceM, maneuvers: [{ location, roundaboutExit: { exitNumber } }] },
})

describe('scoreRouteCase', () => {
  it.each([
    ['a distance within 10%', createResult(1099, 2), 'match'],
    ['a distance beyond 10%', createResult(899, 2), 'mismatch'],
    ['another exit from the same entry', createResult(1000, 3), 'mismatch'],
    ['another exit from another entry', createResult(1000, 3, { lat: 41.7005, lon: 44.8 }), 'match'],
    ['a refusal', REFUSAL, 'unanswered'],
  ])('scores %s', (_, result, expected) => {
    const routeCase = { label: 'A', distanceM: 1000, roundaboutExits: [{ ...ENTRY, exit: 2 }] }

    expect(scoreRouteCase(routeCase, result).outcome).toBe(expected)
  })
})

describe('scoreNoRouteCase', () => {
  it.each([
    ['the expected reason', REFUSAL, 'match'],
    ['another reason', { ...REFUSAL, reason: 'noRoadNearby' }, 'mismatch'],
    ['a route', createResult(1000, 1), 'mismatch'],
  ])('scores %s', (_, result, expected) => {
    expect(scoreNoRouteCase({ label: 'A', reason: 'occupied' }, result).outcome).toBe(expected)
  })
})
