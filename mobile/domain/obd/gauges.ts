import type { PidName } from './values/pids'

interface GaugeDefinition {
  /** The ends of the dial, in the PID's unit. */
  range: readonly [number, number]
  /** A value outside this range is marked as low or high. */
  normalRange?: readonly [number, number]
  fractionDigitCount?: number
  /** Read in every polling cycle; the other gauges take turns. */
  isFast?: boolean
}

const PERCENTAGE = { range: [0, 100] } as const
const SHORT_FUEL_TRIM = { range: [-25, 25], fractionDigitCount: 1 } as const
const LONG_FUEL_TRIM = { ...SHORT_FUEL_TRIM, normalRange: [-10, 10] } as const

const GAUGE_DEFINITIONS = {
  engineSpeed: { range: [0, 7000], isFast: true },
  vehicleSpeed: { range: [0, 200], isFast: true },
  coolantTemperature: { range: [0, 130], normalRange: [-Infinity, 112] },
  moduleVoltage: { range: [10, 16], normalRange: [11.8, 15], fractionDigitCount: 1 },
  engineLoad: { ...PERCENTAGE, isFast: true },
  throttlePosition: { ...PERCENTAGE, isFast: true },
  shortFuelTrim: SHORT_FUEL_TRIM,
  longFuelTrim: LONG_FUEL_TRIM,
  shortFuelTrimBank2: SHORT_FUEL_TRIM,
  longFuelTrimBank2: LONG_FUEL_TRIM,
  hybridBatteryCharge: PERCENTAGE,
  oilTemperature: { range: [0, 160], normalRange: [-Infinity, 135] },
  airFlow: { range: [0, 150], fractionDigitCount: 1 },
  manifoldPressure: { range: [0, 255] },
  timingAdvance: { range: [-20, 60] },
  intakeTemperature: { range: [-20, 80] },
  ambientTemperature: { range: [-30, 50] },
  barometricPressure: { range: [60, 110] },
  fuelPressure: { range: [0, 765] },
  fuelLevel: PERCENTAGE,
  fuelRate: { range: [0, 40], fractionDigitCount: 1 },
} satisfies Partial<Record<PidName, GaugeDefinition>>

export type GaugeName = keyof typeof GAUGE_DEFINITIONS

export const GAUGES: Record<GaugeName, GaugeDefinition> = GAUGE_DEFINITIONS

/** In display order. */
export const GAUGE_NAMES = Object.keys(GAUGES) as GaugeName[]

/** The position of `value` on the dial, from 0 to 1. */
export const getDialFraction = (name: GaugeName, value: number): number => {
  const [minimum, maximum] = GAUGES[name].range
  return Math.min(1, Math.max(0, (value - minimum) / (maximum - minimum)))
}

export const getGaugeLevel = (name: GaugeName, value: number): 'low' | 'normal' | 'high' => {
  const [minimum, maximum] = GAUGES[name].normalRange ?? [-Infinity, Infinity]
  if (value < minimum) {
    return 'low'
  }
  return value > maximum ? 'high' : 'normal'
}
