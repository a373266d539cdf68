/** Merges the temporary table `staged_rows`, which holds one import's valid rows, into `listings`. */
import { getExpiryCutoff } from '@/domain/valuationPool'
import type { SkippedRow } from '@/importers/csv/ImportReport'
import { rebuildPriceCounts } from '@/models/ListingPrice'
import type { Queryable } from '@/utils/database'

export const LISTINGS_DATASET = 'listings'

export const STAGED_LISTING_COLUMNS = {
  id: 'text COLLATE "C"',
  make: 'text',
  model: 'text',
  make_key: 'text',
  model_key: 'text',
  year: 'integer',
  engine_cc: 'integer',
  fuel: 'fuel',
  mileage_km: 'integer',
  price_gel: 'integer',
  customs_cleared: 'boolean',
  steering_side: 'steering_side',
  url: 'text',
  fingerprint: 'uuid',
  posted_at: 'timestamptz',
}

export type StagedListingColumn = keyof typeof STAGED_LISTING_COLUMNS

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

/** Keeps the most recently posted row of each fingerprint, and deletes the stored versions of the others. */
const discardReposts = async (transaction: Queryable): Promise<SkippedRow[]> => {
  const { rows } = await transaction.query<SkippedRow>(
    `WITH ranked AS (
       SELECT line, row_number() OVER (PARTITION BY fingerprint ORDER BY posted_at DESC NULLS LAST, line) AS rank
       FROM staged_rows
     ), reposts AS (
       DELETE FROM staged_rows WHERE line IN (SELECT line FROM ranked WHERE rank > 1) RETURNING line, id
     ), stored_reposts AS (
       DELETE FROM listings WHERE id IN (SELECT id FROM reposts)
     )
     SELECT line, 'repost of another row' AS reason, id AS value FROM reposts ORDER BY line`,
  )
  return rows
}

const deleteSupersededListings = async (transaction: Queryable): Promise<void> => {
  await transaction.query(
    `DELETE FROM listings USING staged_rows AS staged
     WHERE listings.fingerprint = staged.fingerprint AND listings.id <> staged.id`,
  )
}

/** A row without `posted_at` keeps the time of its first import. No listing is dated after `importedAt`. */
const upsertListings = async (transaction: Queryable, importedAt: Date): Promise<void> => {
  const copiedColumns = Object.keys(STAGED_LISTING_COLUMNS).filter((column) => column !== 'posted_at')
  const writtenColumns = [...copiedColumns, 'posted_at', 'last_seen_at']
  await transaction.query(
    `INSERT INTO listings (${writtenColumns.join(', ')})
     SELECT ${copiedColumns.map((column) => `staged.${column}`).join(', ')},
            least(coalesce(staged.posted_at, stored.posted_at), $1), $1
     FROM staged_rows AS staged LEFT JOIN listings AS stored USING (id)
     ON CONFLICT (id) DO UPDATE SET ${writtenColumns.map((column) => `${column} = excluded.${column}`).join(', ')}`,
    [importedAt],
  )
}

export const mergeStagedListings = async (transaction: Queryable, importedAt: Date): Promise<SkippedRow[]> => {
  const repeatedRows = await discardRepeatedIds(transaction)
  const repostRows = await discardReposts(transaction)
  await deleteSupersededListings(transaction)
  await upsertListings(transaction, importedAt)
  await transaction.query('DELETE FROM listings WHERE last_seen_at <= $1', [getExpiryCutoff(importedAt)])
  await rebuildPriceCounts(transaction)
  return [...repeatedRows, ...repostRows]
}
