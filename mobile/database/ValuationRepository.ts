import { z } from 'zod'
import { getValuationSubject, type Valuation, type ValuePoint } from '@/domain/valuation/valuation'
import { FUELS, type Vehicle } from '@/domain/vehicle/vehicle'
import { instantSchema, jsonTextSchema } from './columnSchemas'
import type { Database } from './Database'

interface VehicleValuation {
  vehicle: Vehicle
  valuation: Valuation
}

const detailsSchema = z.object({
  lowerQuartileGel: z.number().nullable(),
  upperQuartileGel: z.number().nullable(),
  priceSampleGel: z.array(z.number()),
  dataUpdatedAt: instantSchema.nullable(),
  isDataStale: z.boolean(),
  filters: z.object({
    yearFrom: z.number(),
    yearTo: z.number(),
    ccFrom: z.number().nullable(),
    ccTo: z.number().nullable(),
    fuel: z.enum(FUELS).optional(),
  }),
})

const valuationRowSchema = z.object({
  valuationKey: z.string(),
  computedAt: instantSchema,
  medianGel: z.number().nullable(),
  listingCount: z.number(),
  detailsJson: jsonTextSchema.pipe(detailsSchema),
})

const valuePointRowSchema = z.object({ computedAt: instantSchema, medianGel: z.number() })

/** Returns the newest valuation for each result of `getValuationKey`. */
export const getLatestValuations = async (database: Database): Promise<Record<string, Valuation>> => {
  // The subquery reads only the primary key's index, so startup does not read every day's row.
  const rows = await database.selectRows(
    valuationRowSchema,
    `SELECT vehicleId || subject AS valuationKey, computedAt, medianGel, listingCount, detailsJson FROM valuations
     WHERE (vehicleId, subject, computedOn) IN
       (SELECT vehicleId, subject, max(computedOn) FROM valuations GROUP BY vehicleId, subject)`,
  )
  return Object.fromEntries(
    rows.map(({ valuationKey, detailsJson, ...columns }) => [valuationKey, { ...detailsJson, ...columns }]),
  )
}

export const listValueHistory = (database: Database, vehicle: Vehicle): Promise<ValuePoint[]> =>
  database.selectRows(
    valuePointRowSchema,
    `SELECT computedAt, medianGel FROM valuations
     WHERE vehicleId = ? AND subject = ? AND medianGel IS NOT NULL ORDER BY computedOn`,
    [vehicle.id, getValuationSubject(vehicle)],
  )

/** Stores one valuation for each vehicle and day. A vehicle that was deleted during the request is skipped. */
export const saveValuations = (database: Database, entries: VehicleValuation[]): Promise<void> =>
  database.runTransaction(async (transaction) => {
    for (const { vehicle, valuation } of entries) {
      const { computedAt, medianGel, listingCount, ...details } = valuation
      await transaction.runStatement(
        `INSERT OR REPLACE INTO valuations (vehicleId, subject, computedOn, computedAt, medianGel, listingCount, detailsJson)
         SELECT id, ?, date(?), ?, ?, ?, ? FROM vehicles WHERE id = ?`,
        [
          getValuationSubject(vehicle),
          computedAt,
          computedAt,
          medianGel,
          listingCount,
          JSON.stringify(details),
          vehicle.id,
        ],
      )
    }
  })
