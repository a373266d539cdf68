import { z } from 'zod'
import type { TripPosition } from '@/domain/guidance/GuidanceState'
import type { Trip } from '@/domain/guidance/trip'
import type { DrivingRoute } from '@/domain/routing/DrivingRoute'
import { instantSchema, jsonTextSchema } from './columnSchemas'
import type { Database, SqlExecutor } from './Database'

interface ActiveTrip {
  trip: Trip
  route: DrivingRoute
  position: TripPosition
}

const pointValuesSchema = z.array(z.number()).min(2)
const objectListSchema = z.array(z.object({}))

/** Checks the structure that guidance iterates over, not each field of a manoeuvre or span. */
const routeStructureSchema = z.object({
  distanceM: z.number(),
  durationS: z.number(),
  geometry: z.object({
    lats: pointValuesSchema,
    lons: pointValuesSchema,
    distancesM: pointValuesSchema,
    durationsS: pointValuesSchema,
  }),
  maneuvers: objectListSchema.min(2),
  speedLimits: objectListSchema,
  hazards: objectListSchema,
  bridges: objectListSchema,
  tunnels: objectListSchema,
  averageSpeedSections: objectListSchema,
  elevationProfile: objectListSchema,
  warnings: objectListSchema,
} satisfies Record<keyof DrivingRoute, z.ZodType>)

const activeTripRowSchema = z
  .object({
    id: z.string(),
    startedAt: instantSchema,
    destLat: z.number(),
    destLon: z.number(),
    distanceM: z.number(),
    routePositionM: z.number(),
    label: z.string(),
    detail: z.string().nullable(),
    routeJson: jsonTextSchema.pipe(z.custom<DrivingRoute>((route) => routeStructureSchema.safeParse(route).success)),
  })
  .transform(({ id, startedAt, label, detail, destLat, destLon, distanceM, routePositionM, routeJson }) => ({
    trip: { id, startedAt, destination: { label, detail, coordinate: { lat: destLat, lon: destLon } } },
    route: routeJson,
    position: { distanceM: routePositionM, odometerM: distanceM },
  }))

export const findActiveTrip = async (database: Database): Promise<ActiveTrip | null> =>
  (await database.selectRows(activeTripRowSchema, 'SELECT * FROM activeTrip JOIN trips ON id = tripId')).at(0) ?? null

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
