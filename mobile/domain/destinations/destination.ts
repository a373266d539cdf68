import { z } from 'zod'
import { getDistanceM } from '../geo/distance'

export const destinationSchema = z.object({
  label: z.string(),
  /** A second line, such as the address or the settlement. */
  detail: z.string().nullable(),
  coordinate: z.object({ lat: z.number(), lon: z.number() }),
})

export type Destination = z.infer<typeof destinationSchema>

const SAME_DESTINATION_RADIUS_M = 10
const MAX_RECENT_DESTINATION_COUNT = 10

export const isSameDestination = (first: Destination, second: Destination): boolean =>
  getDistanceM(first.coordinate, second.coordinate) <= SAME_DESTINATION_RADIUS_M

/** Puts `destination` first, and drops its earlier entry and the oldest entries. */
export const prependRecentDestination = (recentDestinations: Destination[], destination: Destination): Destination[] =>
  [destination, ...recentDestinations.filter((recent) => !isSameDestination(recent, destination))].slice(
    0,
    MAX_RECENT_DESTINATION_COUNT,
  )
