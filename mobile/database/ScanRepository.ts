import type { Scan } from '@/domain/obd/scan'
import type { Database } from './Database'

interface ScanRow extends Pick<Scan, 'id' | 'vehicleId' | 'scannedAt' | 'verdict'> {
  detailsJson: string
}

/** The newest scan is first. */
export const listScans = async (database: Database): Promise<Scan[]> => {
  const rows = await database.selectRows<ScanRow>('SELECT * FROM scans ORDER BY scannedAt DESC, rowid DESC')
  return rows.map(({ detailsJson, ...columns }) => ({ ...JSON.parse(detailsJson), ...columns }))
}

export const upsertScan = (
  database: Database,
  { id, vehicleId, scannedAt, verdict, ...details }: Scan,
): Promise<void> =>
  database.runStatement(
    `INSERT INTO scans (id, vehicleId, scannedAt, verdict, detailsJson) VALUES (?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET vehicleId = excluded.vehicleId, detailsJson = excluded.detailsJson`,
    [id, vehicleId, scannedAt, verdict, JSON.stringify(details)],
  )

export const deleteScan = (database: Database, id: string): Promise<void> =>
  database.runStatement('DELETE FROM scans WHERE id = ?', [id])
