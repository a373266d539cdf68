import type { ScanReading } from '../scan'

type BatteryState = 'discharged' | 'low' | 'charged' | 'notCharging' | 'charging' | 'overcharging'

/** With the ignition on, the load holds a battery about 0.2 V below its resting voltage. */
const MIN_LOW_V = 11.8
const MIN_CHARGED_V = 12.2
const MIN_CHARGING_V = 13.2
const MAX_CHARGING_V = 15

/** A charging voltage counts as charging with the engine stopped too, since a hybrid charges from its traction battery. */
export const getBatteryState = (batteryV: number, isEngineRunning: boolean | null): BatteryState => {
  if (batteryV >= MIN_CHARGING_V) {
    return batteryV > MAX_CHARGING_V ? 'overcharging' : 'charging'
  }
  if (isEngineRunning) {
    return 'notCharging'
  }
  if (batteryV >= MIN_CHARGED_V) {
    return 'charged'
  }
  return batteryV >= MIN_LOW_V ? 'low' : 'discharged'
}

export const isBatteryHealthy = ({ batteryV, isEngineRunning }: ScanReading): boolean =>
  batteryV !== null && ['charged', 'charging'].includes(getBatteryState(batteryV, isEngineRunning))
