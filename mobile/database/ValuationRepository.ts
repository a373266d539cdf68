import { getValuationSubject, type Valuation, type ValuePoint } from '@/domain/valuation/valuation'
import type { Vehicle } from '@/domain/vehicle/vehicle'
import type { Database } from './Database'

interface ValuationRow extends Pick<Valuation, 'computedAt' | 'medianGel' | 'listingCount'> {
  valuationKey: string
  detailsJson: string
}

export interface VehicleValuation {
  vehicle: Vehicle
  valuation: Valuation
}

/** Returns the newest valuation for each result of `getValuationKey`. */
export const getLatestValuations = async (database: Database): Promise<Record<string, Valuation>> => {
  // With max(), SQLite takes the other columns from the row that holds the maximum.
  const rows = await database.selectRows<ValuationRow>(
    `SELECT vehicleId || subject AS valuationKey, max(computedAt) AS computedAt, medianGel, listingCount, detailsJson
     FROM valuations GROUP BY vehicleId, subject`,
  )
  return Object.fromEntries(
    rows.map(({ valuationKey, detailsJson, ...columns }) => [valuationKey, { ...JSON.parse(detailsJson), ...columns }]),
  )
}

export const getValueHistory = (database: Database, vehicle: Vehicle): Promise<ValuePoint[]> =>
  database.selectRows(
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
