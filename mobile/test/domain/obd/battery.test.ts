import { getBatteryState } from '@/domain/obd/verdict/battery'

it.each([
  [11.5, false, 'discharged'],
  [12, false, 'low'],
  [12.6, false, 'charged'],
  [12.6, true, 'notCharging'],
  [14.1, true, 'charging'],
  [14.1, false, 'charging'],
  [15.6, true, 'overcharging'],
])('describes %d V, with isEngineRunning %s, as %s', (batteryV, isEngineRunning, state) => {
  expect(getBatteryState(batteryV, isEngineRunning)).toBe(state)
})
