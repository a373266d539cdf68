export type Unit = '%' | '°C' | '°' | 'kPa' | 'rpm' | 'km/h' | 'g/s' | 'L/h' | 'V' | 'km' | 'min' | 'count'

/** A mode 01 value is `(integer + offset) / divisor`, where the integer is unsigned and big-endian. */
export interface PidDefinition {
  pid: string
  byteCount: number
  unit: Unit
  offset?: number
  divisor?: number
  /** The value stops at the largest integer, which then means "at least". */
  isCounter?: boolean
}

const PERCENTAGE = { byteCount: 1, unit: '%', divisor: 2.55 } as const
const FUEL_TRIM = { byteCount: 1, unit: '%', offset: -128, divisor: 1.28 } as const
const TEMPERATURE = { byteCount: 1, unit: '°C', offset: -40 } as const

/** The scalings of SAE J1979. */
export const PIDS = {
  engineLoad: { pid: '04', ...PERCENTAGE },
  coolantTemperature: { pid: '05', ...TEMPERATURE },
  shortFuelTrim: { pid: '06', ...FUEL_TRIM },
  longFuelTrim: { pid: '07', ...FUEL_TRIM },
  shortFuelTrimBank2: { pid: '08', ...FUEL_TRIM },
  longFuelTrimBank2: { pid: '09', ...FUEL_TRIM },
  fuelPressure: { pid: '0A', byteCount: 1, unit: 'kPa', divisor: 1 / 3 },
  manifoldPressure: { pid: '0B', byteCount: 1, unit: 'kPa' },
  engineSpeed: { pid: '0C', byteCount: 2, unit: 'rpm', divisor: 4 },
  vehicleSpeed: { pid: '0D', byteCount: 1, unit: 'km/h' },
  timingAdvance: { pid: '0E', byteCount: 1, unit: '°', offset: -128, divisor: 2 },
  intakeTemperature: { pid: '0F', ...TEMPERATURE },
  airFlow: { pid: '10', byteCount: 2, unit: 'g/s', divisor: 100 },
  throttlePosition: { pid: '11', ...PERCENTAGE },
  distanceWithMil: { pid: '21', byteCount: 2, unit: 'km', isCounter: true },
  fuelLevel: { pid: '2F', ...PERCENTAGE },
  warmUpsSinceClear: { pid: '30', byteCount: 1, unit: 'count', isCounter: true },
  distanceSinceClear: { pid: '31', byteCount: 2, unit: 'km', isCounter: true },
  barometricPressure: { pid: '33', byteCount: 1, unit: 'kPa' },
  moduleVoltage: { pid: '42', byteCount: 2, unit: 'V', divisor: 1000 },
  ambientTemperature: { pid: '46', ...TEMPERATURE },
  minutesWithMil: { pid: '4D', byteCount: 2, unit: 'min', isCounter: true },
  minutesSinceClear: { pid: '4E', byteCount: 2, unit: 'min', isCounter: true },
  hybridBatteryCharge: { pid: '5B', ...PERCENTAGE },
  oilTemperature: { pid: '5C', ...TEMPERATURE },
  fuelRate: { pid: '5E', byteCount: 2, unit: 'L/h', divisor: 20 },
  odometer: { pid: 'A6', byteCount: 4, unit: 'km', divisor: 10 },
} as const satisfies Record<string, PidDefinition>

export type PidName = keyof typeof PIDS
