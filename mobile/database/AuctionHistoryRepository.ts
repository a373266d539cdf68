import type { AuctionHistory } from '@/domain/auction/auctionHistory'
import type { Database } from './Database'

type HistoryRow = Omit<AuctionHistory, 'records'> & { recordsJson: string }

export const listHistories = async (database: Database): Promise<AuctionHistory[]> => {
  const rows = await database.selectRows<HistoryRow>('SELECT * FROM auctionHistories ORDER BY fetchedAt DESC')
  return rows.map(({ recordsJson, ...columns }) => ({ ...columns, records: JSON.parse(recordsJson) }))
}

export const saveHistory = (database: Database, { vin, records, fetchedAt }: AuctionHistory): Promise<void> =>
  database.runStatement('INSERT OR REPLACE INTO auctionHistories (vin, recordsJson, fetchedAt) VALUES (?, ?, ?)', [
    vin,
    JSON.stringify(records),
    fetchedAt,
  ])

export const deleteHistory = (database: Database, vin: string): Promise<void> =>
  database.runStatement('DELETE FROM auctionHistories WHERE vin = ?', [vin])
