import type { MileageUnit, Vehicle } from '../vehicle/vehicle'
import type { Readiness } from './values/monitors'

export const CODE_KINDS = ['stored', 'pending', 'permanent'] as const
export type CodeKind = (typeof CODE_KINDS)[number]

export const COUNTER_NAMES = [
  'distanceSinceClear',
  'warmUpsSinceClear',
  'minutesSinceClear',
  'distanceWithMil',
  'minutesWithMil',
] as const
export type CounterName = (typeof COUNTER_NAMES)[number]

export interface Counter {
  /** In the unit of the counter's PID. */
  value: number
  /** The counter has stopped at its maximum, so `value` is a lower bound. */
  saturated: boolean
}

export const VERDICTS = ['ok', 'caution', 'stop'] as const
export type Verdict = (typeof VERDICTS)[number]

/** What the car reported. Null, or a missing counter, is a reading that it did not give. */
export interface ScanReading {
  /** The light and the codes were read in full. An optional reading that the car lacks does not count against this. */
  isComplete: boolean
  milOn: boolean | null
  codes: Record<CodeKind, string[] | null>
  readiness: Readiness | null
  batteryV: number | null
  isEngineRunning: boolean | null
  vinRead: string | null
  odometerKm: number | null
  counters: Partial<Record<CounterName, Counter>>
}

/** What the seller states, for the pre-purchase check. */
export interface ListingClaims {
  /** In `listingUnit`. */
  listingMileage: number | null
  listingUnit: MileageUnit
  listingVin: string | null
}

export interface Scan extends ScanReading, ListingClaims {
  id: string
  vehicleId: string | null
  /** ISO 8601 instant. */
  scannedAt: string
  isSample: boolean
  /** The app had just asked the car to clear its codes. */
  isAfterClear: boolean
  /** Null after a failed or partial read. */
  verdict: Verdict | null
}

/** The distinct codes of every kind. */
export const listCodes = ({ codes }: Pick<ScanReading, 'codes'>): string[] => [
  ...new Set(CODE_KINDS.flatMap((kind) => codes[kind] ?? [])),
]

/** Permanent codes cannot be cleared by a scanner. */
export const hasClearableFault = ({ milOn, codes }: ScanReading): boolean =>
  Boolean(milOn || codes.stored?.length || codes.pending?.length)

/** Only an equal VIN attaches a scan without asking, so that a stranger's car never enters the owner's history. */
export const findVehicleIdByVin = (vehicles: Vehicle[], vinRead: string | null): string | null =>
  vehicles.find(({ vin }) => vin !== null && vin === vinRead)?.id ?? null
