import { millisecondsInDay } from 'date-fns/constants'
import type { Fuel, Vehicle, VehicleDetails } from '../vehicle/vehicle'

export interface Valuation {
  /** Null when fewer than 3 listings match. */
  medianGel: number | null
  listingCount: number
  computedAt: string
  lowerQuartileGel: number | null
  upperQuartileGel: number | null
  /** Ascending. */
  priceSampleGel: number[]
  dataUpdatedAt: string | null
  /** True when the server's listings feed has stalled. */
  isDataStale: boolean
  /** The filters that selected the listings. Only an electric vehicle has `fuel`. */
  filters: { yearFrom: number; yearTo: number; ccFrom: number | null; ccTo: number | null; fuel?: Fuel }
}

export interface ValuePoint {
  computedAt: string
  medianGel: number
}

export interface ValueChange {
  changeGel: number
  since: string
}

const CHANGE_PERIOD_MS = 30 * millisecondsInDay

/** Identifies what a valuation was computed for, so that editing make, model, year or engine invalidates it. */
export const getValuationSubject = ({ make, model, year, engineCc }: VehicleDetails): string =>
  JSON.stringify([make, model, year, engineCc])

/** The key of a vehicle's current valuation among those of the garage. */
export const getValuationKey = (vehicle: Vehicle): string => vehicle.id + getValuationSubject(vehicle)

/** Keeps the last known value when the server has none only because its listings feed has stalled. */
export const mergeValuation = (previous: Valuation | undefined, received: Valuation): Valuation =>
  received.medianGel === null && received.isDataStale && previous?.medianGel
    ? { ...previous, isDataStale: true, dataUpdatedAt: received.dataUpdatedAt ?? previous.dataUpdatedAt }
    : received

/**
 * Compares the newest point with the newest one that is at least 30 days older, or else with the oldest.
 * `history` is in ascending order of time. Returns null when there is no change to show.
 */
export const getValueChange = (history: ValuePoint[]): ValueChange | null => {
  if (history.length < 2) {
    return null
  }
  const latest = history[history.length - 1]
  const cutoffMs = Date.parse(latest.computedAt) - CHANGE_PERIOD_MS
  const baseline = history.filter(({ computedAt }) => Date.parse(computedAt) <= cutoffMs).at(-1) ?? history[0]
  const changeGel = Math.round(latest.medianGel - baseline.medianGel)
  return changeGel === 0 ? null : { changeGel, since: baseline.computedAt }
}

/** Sums the values of `vehicles`. `valuations` is keyed by `getValuationKey`. */
export const getGarageValue = (
  vehicles: Vehicle[],
  valuations: Partial<Record<string, Valuation>>,
): { totalGel: number; unvaluedCount: number } => {
  const valuesGel = vehicles.flatMap((vehicle) => valuations[getValuationKey(vehicle)]?.medianGel ?? [])
  return {
    totalGel: valuesGel.reduce((sumGel, valueGel) => sumGel + Math.round(valueGel), 0),
    unvaluedCount: vehicles.length - valuesGel.length,
  }
}
