import { z } from 'zod'
import type { AuctionHistory } from '@/domain/auction/auctionHistory'
import { calendarDateSchema, instantSchema, jsonTextSchema } from './columnSchemas'
import type { Database } from './Database'

const recordSchema = z.object({
  saleDate: calendarDateSchema,
  auction: z.string(),
  primaryDamage: z.string().nullable(),
  secondaryDamage: z.string().nullable(),
  odometerMiles: z.number().nullable(),
  title: z.string().nullable(),
  priceUsd: z.number().nullable(),
})

const rowSchema = z
  .object({ vin: z.string(), recordsJson: jsonTextSchema.pipe(z.array(recordSchema)), fetchedAt: instantSchema })
  .transform(({ recordsJson, ...columns }) => ({ ...columns, records: recordsJson }))

export const listHistories = (database: Database): Promise<AuctionHistory[]> =>
  database.selectRows(rowSchema, 'SELECT * FROM auctionHistories ORDER BY fetchedAt DESC')

export const saveHistory = (database: Database, { vin, records, fetchedAt }: AuctionHistory): Promise<void> =>
  database.runStatement('INSERT OR REPLACE INTO auctionHistories (vin, recordsJson, fetchedAt) VALUES (?, ?, ?)', [
    vin,
    JSON.stringify(records),
    fetchedAt,
  ])

export const deleteHistory = (database: Database, vin: string): Promise<void> =>
  database.runStatement('DELETE FROM auctionHistories WHERE vin = ?', [vin])
