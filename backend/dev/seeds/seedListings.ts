import type { Dependencies } from '@/dependencies'
import { createListingImporter } from '@/importers/listingImporter'

import { formatListingCsv, type ListingCsvRow } from '../listingCsv'
import { Random } from '../Random'
import { importSamples } from './importSamples'
import { generateListing, SAMPLE_VEHICLES, type SampleVehicle } from './sampleVehicles'

const RANDOM_SEED = 2014

/** The pool of a 2014 Prius of 1,800 cc, on which the browser tests rely: 12 listings with a median of 17,500. */
const PRIUS_PRICES_BY_YEAR: Record<number, number[]> = {
  2013: [14_200, 15_400, 16_300, 16_800],
  2014: [15_900, 17_300, 17_700, 18_400],
  2015: [18_100, 19_200, 20_500, 21_900],
}

const getFixedPrices = ({ model, year, cc }: SampleVehicle): number[] | undefined =>
  model === 'Prius' && cc === 1800 ? PRIUS_PRICES_BY_YEAR[year] : undefined

const generateSampleListings = (now: Date): ListingCsvRow[] => {
  const random = new Random(RANDOM_SEED)
  let listingCount = 0
  const generateNextListing = (vehicle: SampleVehicle, customsCleared: boolean): ListingCsvRow => {
    listingCount += 1
    return generateListing(vehicle, { id: `sample-${listingCount}`, customsCleared, now }, random)
  }

  return SAMPLE_VEHICLES.flatMap((vehicle) => {
    const clearedListings =
      getFixedPrices(vehicle)?.map((price) => ({ ...generateNextListing(vehicle, true), price })) ??
      Array.from({ length: random.getInteger(2, 3) }, () => generateNextListing(vehicle, true))
    return random.getBoolean(0.5) ? [...clearedListings, generateNextListing(vehicle, false)] : clearedListings
  })
}

export const seedListings = (dependencies: Dependencies): Promise<void> =>
  importSamples(dependencies, createListingImporter(), () =>
    formatListingCsv(generateSampleListings(dependencies.getCurrentTime())),
  )
