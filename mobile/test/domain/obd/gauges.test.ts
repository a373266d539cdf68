import { getDialFraction, getGaugeLevel } from '@/domain/obd/gauges'

it('keeps a value beyond the range at the end of the dial', () => {
  expect(getDialFraction('engineSpeed', 9000)).toBe(1)
})

it.each([
  ['coolantTemperature', 90, 'normal'],
  ['coolantTemperature', 120, 'high'],
  ['longFuelTrim', -15, 'low'],
  ['vehicleSpeed', 250, 'normal'],
])('rates %s at %d as %s', (name, value, level) => {
  expect(getGaugeLevel(name, value)).toBe(level)
})
