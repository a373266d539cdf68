/** Merges the temporary table `staged_rows`, which holds one import's valid rows, into `listings`. */
import { getExpiryCutoff } from '@/domain/valuationPool'
import type { SkippedRow } from '@/importers/csv/ImportReport'
import { STAGED_VEHICLE_COLUMNS } from '@/importers/vehicleCells'
import { rebuildModelPrices } from '@/models/ListingModelPrice'
import { fillPriceCounts } from '@/models/ListingPrice'
import { createGeneration, getPartitionName, publishGeneration } from '@/models/TableGeneration'
import type { Queryable } from '@/utils/database'

export const LISTINGS_DATASET = 'listings'
const PARTITIONED_TABLES = ['listing_price_counts', 'listings']
export const LISTING_TABLES = [...PARTITIONED_TABLES, 'listing_model_prices']

export const STAGED_LISTING_COLUMNS = {
  id: 'text COLLATE "C"',
  ...STAGED_VEHICLE_COLUMNS,
  mileage_km: 'integer',
  price_gel: 'integer',
  customs_cleared: 'boolean',
  steering_side: 'steering_side',
  url: 'text',
  fingerprint: 'uuid',
  posted_at: 'timestamptz',
}

export type StagedListingColumn = keyof typeof STAGED_LISTING_COLUMNS

const UNCHANGED_COLUMNS = Object.keys(STAGED_LISTING_COLUMNS).filter((column) => column !== 'posted_at')
const WRITTEN_COLUMN_LIST = [...UNCHANGED_COLUMNS, 'posted_at', 'last_seen_at'].join(', ')

/** Keeps the last row of each id. */
const discardRepeatedIds = async (transaction: Queryable): Promise<SkippedRow[]> => {
  const { rows } = await transaction.query<SkippedRow>(
    `DELETE FROM staged_rows AS staged
     USING (SELECT id, max(line) AS last_line FROM staged_rows GROUP BY id HAVING count(*) > 1) AS repeated
     WHERE staged.id = repeated.id AND staged.line < repeated.last_line
     RETURNING staged.line, 'id occurs again on a later line' AS reason, staged.id AS value`,
  )
  return rows
}

/** Keeps the most recently posted row of each fingerprint. */
const discardReposts = async (transaction: Queryable): Promise<SkippedRow[]> => {
  const { rows } = await transaction.query<SkippedRow>(
    `WITH ranked AS (
       SELECT line, row_number() OVER (PARTITION BY fingerprint ORDER BY posted_at DESC NULLS LAST, line) AS rank
       FROM staged_rows
     ), reposts AS (
       DELETE FROM staged_rows WHERE line IN (SELECT line FROM ranked WHERE rank > 1) RETURNING line, id
     )
     SELECT line, 'repost of another row' AS reason, id AS value FROM reposts ORDER BY line`,
  )
  return rows
}

/** Copies the stored listings that have not expired and that the file neither updates nor reposts. */
const copyUnseenListings = async (transaction: Queryable, partition: string, importedAt: Date): Promise<void> => {
  await transaction.query(
    `INSERT INTO ${partition} (${WRITTEN_COLUMN_LIST})
     SELECT ${WRITTEN_COLUMN_LIST} FROM listings
     WHERE last_seen_at > $1
       AND NOT EXISTS (SELECT FROM staged_rows AS staged WHERE staged.id = listings.id)
       AND NOT EXISTS (SELECT FROM staged_rows AS staged WHERE staged.fingerprint = listings.fingerprint)`,
    [getExpiryCutoff(importedAt)],
  )
}

/** A row without `posted_at` keeps the time of its first import. No listing is dated after `importedAt`. */
const copyStagedListings = async (transaction: Queryable, partition: string, importedAt: Date): Promise<void> => {
  await transaction.query(
    `INSERT INTO ${partition} (${WRITTEN_COLUMN_LIST})
     SELECT ${UNCHANGED_COLUMNS.map((column) => `staged.${column}`).join(', ')},
            least(coalesce(staged.posted_at, listings.posted_at), $1), $1
     FROM staged_rows AS staged LEFT JOIN listings USING (id)`,
    [importedAt],
  )
}

export const mergeStagedListings = async (transaction: Queryable, importedAt: Date): Promise<SkippedRow[]> => {
  const generation = await createGeneration(transaction, PARTITIONED_TABLES)
  const listingPartition = getPartitionName('listings', generation)

  // Before rows are discarded, so that a stored listing does not survive when its new version is a repost.
  await copyUnseenListings(transaction, listingPartition, importedAt)
  const repeatedRows = await discardRepeatedIds(transaction)
  const repostRows = await discardReposts(transaction)
  await copyStagedListings(transaction, listingPartition, importedAt)
  await fillPriceCounts(transaction, getPartitionName('listing_price_counts', generation), listingPartition)
  await rebuildModelPrices(transaction, listingPartition)

  await publishGeneration(transaction, PARTITIONED_TABLES, generation)
  return [...repeatedRows, ...repostRows]
}
