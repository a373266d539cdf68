import { AUCTION_CSV_COLUMNS } from '@/importers/auctionImporter'

import type { Random } from './Random'
import type { SampleVehicle } from './seeds/sampleVehicles'

const COLUMNS = AUCTION_CSV_COLUMNS.required
const DAMAGES = ['FRONT END', 'REAR END', 'SIDE', 'HAIL', 'MINOR DENT/SCRATCHES']

/** A damaged car's bid in dollars, for each lari that it is worth in Georgia. */
const BID_USD_PER_GEL = 0.18

export type AuctionCsvRow = Record<(typeof COLUMNS)[number], string | number>

export const formatAuctionCsv = (rows: AuctionCsvRow[]): string =>
  [COLUMNS, ...rows.map((row) => COLUMNS.map((column) => row[column]))].map((cells) => `${cells.join(',')}\n`).join('')

export const generateSale = (
  { make, model, year, cc, fuel, typicalPriceGel }: SampleVehicle,
  serialNumber: number,
  soldAt: Date,
  random: Random,
): AuctionCsvRow => ({
  vin: `SAMPLE${String(serialNumber).padStart(11, '0')}`,
  saleDate: soldAt.toISOString(),
  auction: random.pickItem(['Copart', 'IAA']),
  make,
  model,
  year,
  engineCc: cc,
  fuel,
  primaryDamage: random.pickItem(DAMAGES),
  secondaryDamage: '',
  odometerMiles: random.getInteger(10_000, 140_000),
  title: 'SALVAGE CERTIFICATE',
  priceUsd: Math.round((typicalPriceGel * BID_USD_PER_GEL * (0.7 + 0.6 * random.getFraction())) / 25) * 25,
})
