import { startOfYear } from 'date-fns/startOfYear'

import type { Dependencies } from '@/dependencies'
import { createAuctionImporter } from '@/importers/auctionImporter'

import { type AuctionCsvRow, formatAuctionCsv, generateSale } from '../auctionCsv'
import { Random } from '../Random'
import { importSamples } from './importSamples'
import { SAMPLE_VEHICLES } from './sampleVehicles'

const US_MODELS = ['Prius', 'Camry', 'RAV4', 'Fusion', 'Elantra', 'Forester', 'Jetta', 'Civic']
const FIRST_YEAR = 2016
const SALES_PER_VEHICLE = 5

const DEMO_PRIUS = {
  vin: 'JTDKN3DU6E1800001',
  make: 'Toyota',
  model: 'Prius',
  year: 2014,
  engineCc: 1800,
  fuel: 'hybrid',
}

/** The history of the first vehicle in the app's demo garage. */
const DEMO_SALES: AuctionCsvRow[] = [
  {
    ...DEMO_PRIUS,
    saleDate: '2021-03-18',
    auction: 'Copart',
    primaryDamage: 'FRONT END',
    secondaryDamage: 'LEFT SIDE',
    odometerMiles: 118_400,
    title: 'CA SALVAGE CERTIFICATE',
    priceUsd: 3150,
  },
  {
    ...DEMO_PRIUS,
    saleDate: '2017-09-05',
    auction: 'IAA',
    primaryDamage: 'REAR',
    secondaryDamage: '',
    odometerMiles: 52_300,
    title: 'CLEAR',
    priceUsd: 6900,
  },
]

const generateSampleSales = (now: Date): AuctionCsvRow[] => {
  const random = new Random(FIRST_YEAR)
  // A date that stays the same between starts makes each sale replace its earlier copy.
  const soldAt = startOfYear(now)
  const sales = SAMPLE_VEHICLES.filter(({ model, year }) => US_MODELS.includes(model) && year >= FIRST_YEAR)
    .flatMap((vehicle) => Array.from({ length: SALES_PER_VEHICLE }, () => vehicle))
    .map((vehicle, index) => generateSale(vehicle, index, soldAt, random))
  return [...DEMO_SALES, ...sales]
}

export const seedAuctions = (dependencies: Dependencies): Promise<void> =>
  importSamples(dependencies, createAuctionImporter(), () =>
    formatAuctionCsv(generateSampleSales(dependencies.getCurrentTime())),
  )
