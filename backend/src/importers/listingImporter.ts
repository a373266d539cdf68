import { hash } from 'node:crypto'

import { createNameResolver, type NameResolver } from '@/domain/names'
import { CURRENCIES, type Currency, isPlaceholderPrice } from '@/domain/valuationPool'
import { MAX_PRICE_GEL, type SteeringSide } from '@/domain/vehicle'
import type { CsvRow } from '@/importers/csv/CsvRow'
import type { CsvImporter } from '@/importers/csv/importCsv'
import type { StagedValue } from '@/importers/csv/stagingTable'
import { readVehicleColumns } from '@/importers/vehicleCells'
import {
  LISTING_TABLES,
  LISTINGS_DATASET,
  mergeStagedListings,
  STAGED_LISTING_COLUMNS,
  type StagedListingColumn,
} from '@/models/ListingImport'
import { OperatorError } from '@/utils/errors'

const MAX_ID_BYTES = 100
const MAX_MILEAGE_KM = 2_000_000
const UUID_DIGIT_COUNT = 32

export const LISTING_CSV_COLUMNS = {
  required: [
    'id',
    'make',
    'model',
    'year',
    'engineCc',
    'fuel',
    'mileageKm',
    'price',
    'currency',
    'customsCleared',
    'rightHandDrive',
  ],
  optional: ['postedAt', 'url'],
} as const

const readId = (row: CsvRow): string => {
  // Some exports write 1001 as 1001.0, which must still replace the stored listing.
  const id = row.getText('id')?.replace(/^(\d+)\.0$/, '$1') ?? row.rejectCell('id', 'is empty')
  if (/^\d(?:[.,]\d+)?E\+\d+$/i.test(id)) {
    row.rejectCell('id', 'was rounded by a spreadsheet; format the column as text')
  }
  return Buffer.byteLength(id) <= MAX_ID_BYTES ? id : row.rejectCell('id', `is longer than ${MAX_ID_BYTES} bytes`)
}

const readSteeringSide = (row: CsvRow): SteeringSide | null => {
  const isRightHandDrive = row.getBoolean('rightHandDrive')
  if (isRightHandDrive === null) {
    return null
  }
  return isRightHandDrive ? 'right' : 'left'
}

const readPrice = (
  row: CsvRow,
  usdRate: number | undefined,
): { price: number; currency: Currency; priceGel: number } => {
  const price = row.getNumber('price') ?? row.rejectCell('price', 'is empty')
  const currencyCode = row.getText('currency')?.toUpperCase()
  const currency = CURRENCIES.find((code) => code === currencyCode) ?? row.rejectCell('currency', 'is not GEL or USD')
  if (isPlaceholderPrice(price, currency)) {
    row.rejectCell('price', 'is a placeholder')
  }
  const rate = currency === 'USD' ? usdRate : 1
  if (rate === undefined) {
    throw new OperatorError(`Line ${row.line} has a USD price. Pass --usd-rate <GEL per USD> or set LISTINGS_USD_RATE.`)
  }
  const priceGel = Math.round(price * rate)
  if (priceGel > MAX_PRICE_GEL) {
    row.rejectCell('price', `exceeds ${MAX_PRICE_GEL} GEL`)
  }
  return { price, currency, priceGel }
}

const parseListingRow = (
  row: CsvRow,
  usdRate: number | undefined,
  resolveNames: NameResolver,
): Record<StagedListingColumn, StagedValue> => {
  const id = readId(row)
  const vehicle = readVehicleColumns(row, resolveNames)
  const mileageKm = Math.round(row.getNumber('mileageKm') ?? 0)
  const { price, currency, priceGel } = readPrice(row, usdRate)
  // The asking price rather than priceGel, so that a repost is still recognised after the rate changes.
  const repostKey = [
    vehicle.make_key,
    vehicle.model.toLowerCase(),
    vehicle.year,
    vehicle.engine_cc,
    vehicle.fuel,
    mileageKm,
    price,
    currency,
  ].join('|')

  return Object.assign(vehicle, {
    id,
    // Sellers who withhold the mileage enter 0 or an impossible figure.
    mileage_km: mileageKm > 0 && mileageKm <= MAX_MILEAGE_KM ? mileageKm : null,
    price_gel: priceGel,
    customs_cleared: row.getBoolean('customsCleared'),
    steering_side: readSteeringSide(row),
    url: row.getWebUrl('url'),
    fingerprint: hash('sha256', repostKey).slice(0, UUID_DIGIT_COUNT),
    posted_at: row.getTimestamp('postedAt'),
  })
}

/** `usdRate` is GEL per USD. Without it, a USD price cancels the import. */
export const createListingImporter = (usdRate?: number): CsvImporter => {
  const resolveNames = createNameResolver()
  return {
    dataset: LISTINGS_DATASET,
    tables: LISTING_TABLES,
    csvColumns: LISTING_CSV_COLUMNS,
    stagedColumns: STAGED_LISTING_COLUMNS,
    parseRow: (row) => parseListingRow(row, usdRate, resolveNames),
    mergeStagedRows: mergeStagedListings,
  }
}
