import { LISTING_CSV_COLUMNS } from '@/importers/listingImporter'

const COLUMNS = [...LISTING_CSV_COLUMNS.required, ...LISTING_CSV_COLUMNS.optional]

/** One row of a listings file. Values are written as they are, so a comma needs the caller's quotes. */
export type ListingCsvRow = Record<(typeof COLUMNS)[number], string | number | boolean>

export const LISTING_CSV_HEADER = `${COLUMNS.join(',')}\n`

export const formatListingLine = (row: ListingCsvRow): string => `${COLUMNS.map((column) => row[column]).join(',')}\n`

export const formatListingCsv = (rows: ListingCsvRow[]): string =>
  LISTING_CSV_HEADER + rows.map(formatListingLine).join('')
