import { createTravelFormat } from '@/lang/formatTravel'
import { LOCALES } from '@/lang/locale'

const metric = createTravelFormat(LOCALES.en, 'km')
const imperial = createTravelFormat(LOCALES.en, 'mi')

const normalizeSpaces = (text) => text.replaceAll('\u00A0', ' ')

describe('createTravelFormat', () => {
  it.each([
    [104, '100 m'],
    [437, '450 m'],
    [980, '1.0 km'],
    [9960, '10 km'],
    [368_200, '368 km'],
  ])('rounds %i m to %s', (distanceM, expected) => {
    expect(normalizeSpaces(metric.formatRoundedDistance(distanceM))).toBe(expected)
  })

  it.each([
    [30, '98 ft'],
    [805, '0.5 mi'],
  ])('shows %i m as %s', (distanceM, expected) => {
    expect(normalizeSpaces(imperial.formatDistance(distanceM))).toBe(expected)
  })

  it.each([
    [5, '1 min'],
    [3590, '1 h'],
    [18_660, '5 h 11 min'],
  ])('shows %i s as %s', (durationS, expected) => {
    expect(normalizeSpaces(metric.formatDuration(durationS))).toBe(expected)
  })

  it('converts a speed to the chosen unit', () => {
    expect([imperial.convertSpeed(80), imperial.speedUnit]).toEqual([50, 'mph'])
  })
})
