import { KM_PER_MILE } from '@/domain/vehicle/mileage'
import type { MileageUnit } from '@/domain/vehicle/vehicle'
import type { Locale } from './locale'

const METERS_PER_FOOT = 0.3048

/** A distance below this many metres or feet is shown in that unit. */
const SHORT_DISTANCE_LIMIT = 1000
/** A distance below this many kilometres or miles has one decimal. */
const FRACTION_LIMIT = 10

const UNIT_KEYS = {
  meters: 'guidance.meters',
  feet: 'guidance.feet',
  kilometers: 'common.km',
  miles: 'guidance.miles',
} as const

export interface TravelDistance {
  value: number
  unit: keyof typeof UNIT_KEYS
}

/** Distances, speeds and durations in one language and one system of units. */
export interface TravelFormat {
  /** "104 m", "1.2 km" or "368 km". */
  formatDistance(distanceM: number): string
  /** Like `formatDistance`, in steps of 10 or 50, so that a driver can read it while it changes. */
  formatRoundedDistance(distanceM: number): string
  /** What `formatRoundedDistance` shows, for a display that formats distances itself. */
  roundDistance(distanceM: number): TravelDistance
  /** "5 h 11 min", and at least "1 min". */
  formatDuration(durationS: number): string
  /** A whole number of `speedUnit`. */
  convertSpeed(speedKmh: number): number
  speedUnit: string
}

const roundToStep = (value: number): number => {
  const step = value < 300 ? 10 : 50
  return Math.round(value / step) * step
}

export const createTravelFormat = ({ t, formatQuantity }: Locale, unit: MileageUnit): TravelFormat => {
  const isMetric = unit === 'km'
  const kmPerUnit = isMetric ? 1 : KM_PER_MILE

  const convertDistance = (distanceM: number, roundValue: (value: number) => number): TravelDistance => {
    const shortDistance = roundValue(isMetric ? distanceM : distanceM / METERS_PER_FOOT)
    if (shortDistance < SHORT_DISTANCE_LIMIT) {
      return { value: shortDistance, unit: isMetric ? 'meters' : 'feet' }
    }
    const distance = distanceM / 1000 / kmPerUnit
    const value = distance < FRACTION_LIMIT ? Math.round(distance * 10) / 10 : Math.round(distance)
    return { value, unit: isMetric ? 'kilometers' : 'miles' }
  }

  const formatTravelDistance = (distance: TravelDistance): string => {
    const hasFraction = (distance.unit === 'kilometers' || distance.unit === 'miles') && distance.value < FRACTION_LIMIT
    return formatQuantity(distance.value, t(UNIT_KEYS[distance.unit]), hasFraction ? 1 : 0)
  }

  return {
    formatDistance: (distanceM) => formatTravelDistance(convertDistance(distanceM, Math.round)),
    formatRoundedDistance: (distanceM) => formatTravelDistance(convertDistance(distanceM, roundToStep)),
    roundDistance: (distanceM) => convertDistance(distanceM, roundToStep),
    formatDuration: (durationS) => {
      const totalMinutes = Math.max(1, Math.round(durationS / 60))
      const hours = Math.floor(totalMinutes / 60)
      const minutes = totalMinutes % 60
      return [
        hours && formatQuantity(hours, t('guidance.hours')),
        minutes && formatQuantity(minutes, t('guidance.minutes')),
      ]
        .filter(Boolean)
        .join(' ')
    },
    convertSpeed: (speedKmh) => Math.round(speedKmh / kmPerUnit),
    speedUnit: t(isMetric ? 'guidance.kmh' : 'guidance.mph'),
  }
}
