import { getTrafficFactor } from '@/domain/routing/typicalTraffic'

describe('getTrafficFactor', () => {
  it.each([
    ['Wednesday night', 'tbilisi', 'primary', '2027-01-13T03:00', 1],
    ['Friday evening', 'tbilisi', 'primary', '2027-01-15T18:00', 2.2],
    ['Friday evening', 'tbilisi', 'residential', '2027-01-15T18:00', 1.5],
    ['Friday evening', 'rural', 'motorway', '2027-01-15T18:00', 1.15],
    ['Sunday morning', 'tbilisi', 'primary', '2027-01-17T09:00', 1.18],
    ['Monday between two hours', 'tbilisi', 'primary', '2027-01-18T07:30', 1.6],
    ['the last half hour of the week', 'tbilisi', 'primary', '2027-01-17T23:30', 1.09],
  ])('gives the factor of %s for %s and %s roads', (_, zone, roadClass, georgianTime, expected) => {
    expect(getTrafficFactor(zone, roadClass, Date.parse(`${georgianTime}+04:00`))).toBeCloseTo(expected)
  })
})
