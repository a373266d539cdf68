import { createNameResolver, type NameResolver } from '@/domain/names'
import { VIN_PATTERN } from '@/domain/vehicle'
import type { CsvRow } from '@/importers/csv/CsvRow'
import type { CsvImporter } from '@/importers/csv/importCsv'
import type { StagedValue } from '@/importers/csv/stagingTable'
import { readName, readVehicleColumns } from '@/importers/vehicleCells'
import { AUCTION_TABLES, AUCTIONS_DATASET, mergeStagedSales, STAGED_SALE_COLUMNS } from '@/models/AuctionSale'

const MAX_TEXT_LENGTH = 120
const MAX_PRICE_USD = 10_000_000

/** Auctions report an unreadable odometer as 0, 1 or 999,999. */
const MIN_ODOMETER_MILES = 2
const MAX_ODOMETER_MILES = 999_998

/** `getTimestamp` reads a date without a time as midnight in Georgia, which is UTC+4. */
const GEORGIA_OFFSET_MS = 4 * 3_600_000

export const AUCTION_CSV_COLUMNS = {
  required: [
    'vin',
    'saleDate',
    'auction',
    'make',
    'model',
    'year',
    'engineCc',
    'fuel',
    'primaryDamage',
    'secondaryDamage',
    'odometerMiles',
    'title',
    'priceUsd',
  ],
  optional: [],
} as const

const readVin = (row: CsvRow): string => {
  const vin = row.getText('vin')?.replace(/[ -]/g, '').toUpperCase() ?? ''
  return VIN_PATTERN.test(vin) ? vin : row.rejectCell('vin', 'is not 17 letters or digits without I, O or Q')
}

const readSaleDate = (row: CsvRow): string => {
  const soldAt = row.getTimestamp('saleDate') ?? row.rejectCell('saleDate', 'is empty')
  return new Date(soldAt.getTime() + GEORGIA_OFFSET_MS).toISOString().slice(0, 10)
}

const readDescription = (row: CsvRow, column: string): string | null => {
  const text = row.getText(column)
  return text && text.length > MAX_TEXT_LENGTH
    ? row.rejectCell(column, `is longer than ${MAX_TEXT_LENGTH} characters`)
    : text
}

const parseSaleRow = (
  row: CsvRow,
  resolveNames: NameResolver,
): Record<keyof typeof STAGED_SALE_COLUMNS, StagedValue> => {
  const odometerMiles = Math.round(row.getNumber('odometerMiles') ?? 0)
  const priceUsd = Math.round(row.getDollars('priceUsd') ?? 0)
  if (priceUsd > MAX_PRICE_USD) {
    row.rejectCell('priceUsd', `exceeds ${MAX_PRICE_USD}`)
  }
  return {
    vin: readVin(row),
    sale_date: readSaleDate(row),
    auction: readName(row, 'auction'),
    ...readVehicleColumns(row, resolveNames),
    primary_damage: readDescription(row, 'primaryDamage'),
    secondary_damage: readDescription(row, 'secondaryDamage'),
    odometer_miles: odometerMiles >= MIN_ODOMETER_MILES && odometerMiles <= MAX_ODOMETER_MILES ? odometerMiles : null,
    title: readDescription(row, 'title'),
    price_usd: priceUsd || null,
  }
}

export const createAuctionImporter = (): CsvImporter => {
  const resolveNames = createNameResolver()
  return {
    dataset: AUCTIONS_DATASET,
    tables: AUCTION_TABLES,
    csvColumns: AUCTION_CSV_COLUMNS,
    stagedColumns: STAGED_SALE_COLUMNS,
    parseRow: (row) => parseSaleRow(row, resolveNames),
    mergeStagedRows: mergeStagedSales,
  }
}
