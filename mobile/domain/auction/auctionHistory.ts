import type { CalendarDate } from '../dates/calendarDate'
import { convertMileage } from '../vehicle/mileage'
import type { VehicleDetails } from '../vehicle/vehicle'

export interface AuctionRecord {
  saleDate: CalendarDate
  auction: string
  primaryDamage: string | null
  secondaryDamage: string | null
  odometerMiles: number | null
  title: string | null
  priceUsd: number | null
}

export interface AuctionHistory {
  vin: string
  /** Newest first. */
  records: AuctionRecord[]
  fetchedAt: string
}

export type TitleKind = 'destroyed' | 'rebuilt' | 'salvage' | 'clean'

const TITLE_PATTERNS: [TitleKind, RegExp][] = [
  ['destroyed', /destruction|junk|parts only|\b(non|not|un).?re(pair|build)able|irreparable/i],
  ['rebuilt', /rebuilt|reconstructed/i],
  ['salvage', /salv|slvg/i],
  ['clean', /^([a-z]{2}[ -]+)?(clean|clear)( title)?$/i],
]

/** Returns undefined for a title that is not recognised, including a clean one with a further brand. */
export const getTitleKind = (title: string): TitleKind | undefined =>
  TITLE_PATTERNS.find(([, pattern]) => pattern.test(title))?.[0]

/** Returns the highest recorded odometer reading, in miles, if it exceeds the vehicle's present mileage. */
export const findExcessOdometerMiles = (
  records: AuctionRecord[],
  { mileage, mileageUnit }: VehicleDetails,
): number | null => {
  const highestMiles = Math.max(0, ...records.map(({ odometerMiles }) => odometerMiles ?? 0))
  return mileage !== null && highestMiles > convertMileage(mileage, mileageUnit, 'mi') ? highestMiles : null
}

/** True when a later sale recorded a lower reading than an earlier one. `records` are newest first. */
export const hasOdometerDecrease = (records: AuctionRecord[]): boolean => {
  const readings = records.flatMap(({ odometerMiles }) => odometerMiles ?? [])
  return readings.slice(1).some((earlierMiles, index) => earlierMiles > readings[index])
}
