import { subYears } from 'date-fns/subYears'

import type { SkippedRow } from '@/importers/csv/ImportReport'
import { STAGED_VEHICLE_COLUMNS } from '@/importers/vehicleCells'
import type { AuctionRecord } from '@/schemas/auctionSchemas'
import type { Queryable } from '@/utils/database'

export const AUCTIONS_DATASET = 'auctions'
export const AUCTION_TABLES = ['auction_sales', 'auction_model_prices']

/** Damage makes bids vary far more than asking prices, so a typical bid needs more sales than a value needs listings. */
const MIN_SALE_COUNT = 5

export const STAGED_SALE_COLUMNS = {
  vin: 'text COLLATE "C"',
  sale_date: 'date',
  auction: 'text',
  primary_damage: 'text',
  secondary_damage: 'text',
  odometer_miles: 'integer',
  title: 'text',
  price_usd: 'integer',
  ...STAGED_VEHICLE_COLUMNS,
}

const COLUMN_LIST = Object.keys(STAGED_SALE_COLUMNS).join(', ')

export const findAuctionRecords = async (database: Queryable, vin: string): Promise<AuctionRecord[]> => {
  const { rows } = await database.query<AuctionRecord>(
    `SELECT to_char(sale_date, 'YYYY-MM-DD') AS "saleDate", auction, primary_damage AS "primaryDamage",
            secondary_damage AS "secondaryDamage", odometer_miles AS "odometerMiles", title, price_usd AS "priceUsd"
     FROM auction_sales WHERE vin = $1 ORDER BY sale_date DESC`,
    [vin],
  )
  return rows
}

/** Covers the year before `importedAt`, and only sales whose engine is known, since customs depend on it. */
const rebuildModelPrices = async (transaction: Queryable, importedAt: Date): Promise<void> => {
  await transaction.query('DELETE FROM auction_model_prices')
  await transaction.query(
    `INSERT INTO auction_model_prices (make_key, model_key, year, engine_cc, fuel, make, model, median_usd, sale_count)
     SELECT make_key, model_key, year, round(engine_cc, -2) AS rounded_cc, fuel,
            mode() WITHIN GROUP (ORDER BY make COLLATE "C"), mode() WITHIN GROUP (ORDER BY model COLLATE "C"),
            percentile_cont(0.5) WITHIN GROUP (ORDER BY price_usd), count(*)
     FROM auction_sales
     WHERE sale_date > $1 AND price_usd IS NOT NULL AND fuel IS NOT NULL AND (engine_cc > 0 OR fuel = 'electric')
     GROUP BY make_key, model_key, year, rounded_cc, fuel HAVING count(*) >= ${MIN_SALE_COUNT}`,
    [subYears(importedAt, 1)],
  )
}

/** A row replaces an earlier line, or a stored sale, with the same VIN and date. */
export const mergeStagedSales = async (transaction: Queryable, importedAt: Date): Promise<SkippedRow[]> => {
  const { rows: repeatedRows } = await transaction.query<SkippedRow>(
    `DELETE FROM staged_rows AS staged USING staged_rows AS later
     WHERE (staged.vin, staged.sale_date) = (later.vin, later.sale_date) AND staged.line < later.line
     RETURNING staged.line, 'vin and saleDate occur again on a later line' AS reason, staged.vin AS value`,
  )
  await transaction.query(
    'DELETE FROM auction_sales WHERE (vin, sale_date) IN (SELECT vin, sale_date FROM staged_rows)',
  )
  await transaction.query(`INSERT INTO auction_sales (${COLUMN_LIST}) SELECT ${COLUMN_LIST} FROM staged_rows`)
  await rebuildModelPrices(transaction, importedAt)
  return repeatedRows
}
