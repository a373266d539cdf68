import { createAuctionImporter } from '@/importers/auctionImporter'
import { importCsv } from '@/importers/csv/importCsv'

import { formatAuctionCsv } from '../../dev/auctionCsv'
import { START_TIME } from './fixtures'

export const SALE = {
  vin: 'JTDKN3DU6E1800001',
  saleDate: '2026-11-05',
  auction: 'Copart',
  make: 'TOYOTA',
  model: 'PRIUS',
  year: 2014,
  engineCc: 1798,
  fuel: 'hybrid',
  primaryDamage: 'FRONT END',
  secondaryDamage: '',
  odometerMiles: 98_000,
  title: 'SALVAGE',
  priceUsd: 3000,
}

export const importSales = (backend, overrides) =>
  importCsv(backend.createDependencies().config.DATABASE_URL, createAuctionImporter(), {
    input: [Buffer.from(formatAuctionCsv(overrides.map((override) => ({ ...SALE, ...override }))))],
    importedAt: START_TIME,
  })
