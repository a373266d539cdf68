import { subMinutes } from 'date-fns/subMinutes'

import { type Fuel, FUELS, type SteeringSide } from '@/domain/vehicle'

import type { ListingCsvRow } from '../listingCsv'
import type { Random } from '../Random'
import { SAMPLE_MODELS } from './sampleModels'

/** Fixed, so that sample prices do not change with the date. */
const PRICING_YEAR = 2027
const YEARLY_VALUE_RATIO = 0.91
const UNCLEARED_PRICE_RATIO = 0.75
const MAX_LISTING_AGE_MINUTES = 28 * 24 * 60

export interface SampleVehicle {
  make: string
  model: string
  year: number
  cc: number
  fuel: Fuel
  steeringSide: SteeringSide
  typicalPriceGel: number
}

/** Every year and engine of every sample model. */
export const SAMPLE_VEHICLES: SampleVehicle[] = SAMPLE_MODELS.flatMap(
  ([make, model, firstYear, lastYear, newPriceGel, engineSizesCc, steeringSide = 'left']) => {
    const engines = FUELS.flatMap((fuel) => (engineSizesCc[fuel] ?? []).map((cc) => ({ fuel, cc })))
    const years = Array.from({ length: lastYear - firstYear + 1 }, (_, index) => firstYear + index)
    return years.flatMap((year) => {
      const typicalPriceGel = newPriceGel * YEARLY_VALUE_RATIO ** (PRICING_YEAR - year)
      return engines.map((engine) => ({ make, model, year, ...engine, steeringSide, typicalPriceGel }))
    })
  },
)

export const generateListing = (
  { make, model, year, cc, fuel, steeringSide, typicalPriceGel }: SampleVehicle,
  { id, customsCleared, now }: { id: string; customsCleared: boolean; now: Date },
  random: Random,
): ListingCsvRow => {
  // The sum of two draws makes prices near the typical one the most frequent.
  const spreadRatio = 0.75 + (random.getFraction() + random.getFraction()) / 4
  const priceGel = typicalPriceGel * spreadRatio * (customsCleared ? 1 : UNCLEARED_PRICE_RATIO)
  return {
    id,
    make,
    model,
    year,
    engineCc: cc,
    fuel,
    mileageKm: (PRICING_YEAR - year) * random.getInteger(8, 15) * 1000 + random.getInteger(0, 9) * 1000,
    price: Math.round(priceGel / 100) * 100,
    currency: 'GEL',
    customsCleared,
    rightHandDrive: steeringSide === 'right',
    postedAt: subMinutes(now, random.getInteger(1, MAX_LISTING_AGE_MINUTES)).toISOString(),
    url: `https://example.com/listings/${id}`,
  }
}
