import type { TripPosition } from '@/domain/guidance/GuidanceState'
import type { Trip } from '@/domain/guidance/trip'
import type { DrivingRoute } from '@/domain/routing/DrivingRoute'
import type { Database, SqlExecutor } from './Database'

interface ActiveTrip {
  trip: Trip
  route: DrivingRoute
  position: TripPosition
}

interface ActiveTripRow {
  id: string
  startedAt: string
  destLat: number
  destLon: number
  distanceM: number
  routePositionM: number
  label: string
  detail: string | null
  routeJson: string
}

export const findActiveTrip = async (database: Database): Promise<ActiveTrip | null> => {
  const [row] = await database.selectRows<ActiveTripRow>('SELECT * FROM activeTrip JOIN trips ON id = tripId')
  if (!row) {
    return null
  }
  const { id, startedAt, label, detail, destLat, destLon } = row
  return {
    trip: { id, startedAt, destination: { label, detail, coordinate: { lat: destLat, lon: destLon } } },
    route: JSON.parse(row.routeJson),
    position: { distanceM: row.routePositionM, odometerM: row.distanceM },
  }
}

/** Replaces the active trip, if there is one. */
export const insertActiveTrip = (
  database: Database,
  { id, startedAt, destination }: Trip,
  route: DrivingRoute,
): Promise<void> =>
  database.runTransaction(async (transaction) => {
    const { label, detail, coordinate } = destination
    await transaction.runStatement('DELETE FROM activeTrip')
    await transaction.runStatement('INSERT INTO trips (id, startedAt, destLat, destLon) VALUES (?, ?, ?, ?)', [
      id,
      startedAt,
      coordinate.lat,
      coordinate.lon,
    ])
    await transaction.runStatement('INSERT INTO activeTrip (tripId, label, detail, routeJson) VALUES (?, ?, ?, ?)', [
      id,
      label,
      detail,
      JSON.stringify(route),
    ])
  })

export const savePosition = (
  executor: SqlExecutor,
  id: string,
  { distanceM, odometerM }: TripPosition,
): Promise<void> =>
  executor.runStatement('UPDATE trips SET distanceM = ?, routePositionM = ? WHERE id = ?', [
    Math.round(odometerM),
    Math.round(distanceM),
    id,
  ])

export const saveRoute = (database: Database, id: string, route: DrivingRoute, position: TripPosition): Promise<void> =>
  database.runTransaction(async (transaction) => {
    await transaction.runStatement('UPDATE activeTrip SET routeJson = ? WHERE tripId = ?', [JSON.stringify(route), id])
    await savePosition(transaction, id, position)
  })

export const closeTrip = (
  database: Database,
  id: string,
  position: TripPosition,
  isCompleted: boolean,
): Promise<void> =>
  database.runTransaction(async (transaction) => {
    await transaction.runStatement('DELETE FROM activeTrip WHERE tripId = ?', [id])
    await transaction.runStatement('UPDATE trips SET completed = ? WHERE id = ?', [Number(isCompleted), id])
    await savePosition(transaction, id, position)
  })
