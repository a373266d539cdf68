import { z } from 'zod'
import { CODE_KINDS, COUNTER_NAMES, VERDICTS, type Scan } from '@/domain/obd/scan'
import { COMMON_MONITORS, COMPRESSION_MONITORS, SPARK_MONITORS } from '@/domain/obd/values/monitors'
import { MILEAGE_UNITS } from '@/domain/vehicle/vehicle'
import { instantSchema, jsonTextSchema } from './columnSchemas'
import type { Database } from './Database'

const MONITORS = [...COMMON_MONITORS, ...SPARK_MONITORS, ...COMPRESSION_MONITORS].filter((monitor) => monitor !== null)
const monitorsSchema = z.array(z.enum(MONITORS))

const detailsSchema = z.object({
  isSample: z.boolean(),
  isAfterClear: z.boolean(),
  isComplete: z.boolean(),
  milOn: z.boolean().nullable(),
  codes: z.record(z.enum(CODE_KINDS), z.array(z.string()).nullable()),
  readiness: z.object({ complete: monitorsSchema, incomplete: monitorsSchema }).nullable(),
  batteryV: z.number().nullable(),
  isEngineRunning: z.boolean().nullable(),
  vinRead: z.string().nullable(),
  odometerKm: z.number().nullable(),
  counters: z.partialRecord(z.enum(COUNTER_NAMES), z.object({ value: z.number(), saturated: z.boolean() })),
  listingMileage: z.number().nullable(),
  listingUnit: z.enum(MILEAGE_UNITS),
  listingVin: z.string().nullable(),
})

const rowSchema = z
  .object({
    id: z.string(),
    vehicleId: z.string().nullable(),
    scannedAt: instantSchema,
    verdict: z.enum(VERDICTS).nullable(),
    detailsJson: jsonTextSchema.pipe(detailsSchema),
  })
  .transform(({ detailsJson, ...columns }) => ({ ...detailsJson, ...columns }))

/** Lists the newest first. */
export const listScans = (database: Database): Promise<Scan[]> =>
  database.selectRows(rowSchema, 'SELECT * FROM scans ORDER BY scannedAt DESC, rowid DESC')

export const saveScan = (database: Database, { id, vehicleId, scannedAt, verdict, ...details }: Scan): Promise<void> =>
  database.runStatement(
    `INSERT INTO scans (id, vehicleId, scannedAt, verdict, detailsJson) VALUES (?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET vehicleId = excluded.vehicleId, detailsJson = excluded.detailsJson`,
    [id, vehicleId, scannedAt, verdict, JSON.stringify(details)],
  )

export const deleteScan = (database: Database, id: string): Promise<void> =>
  database.runStatement('DELETE FROM scans WHERE id = ?', [id])
