import type { LocationObject } from 'expo-location'
import type { LocationFix } from '@/domain/guidance/LocationFix'

const UNKNOWN_ACCURACY_M = 1000

/** iOS reports an unknown value as a negative number. */
const toKnownValue = (value: number | null): number | null => (value !== null && value >= 0 ? value : null)

export const toLocationFix = ({ coords, timestamp }: LocationObject): LocationFix => ({
  location: { lat: coords.latitude, lon: coords.longitude },
  accuracyM: toKnownValue(coords.accuracy) ?? UNKNOWN_ACCURACY_M,
  speedMps: toKnownValue(coords.speed),
  courseDeg: toKnownValue(coords.heading),
  timestampMs: timestamp,
})
