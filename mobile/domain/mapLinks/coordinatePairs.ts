import type { LatLon } from '../geo/LatLon'

const NUMBER = String.raw`([+-]?\d{1,3}(?:\.\d+)?)`

/** Two numbers at the start of a value. A zoom, a marker style or a name may follow after a separator. */
const LEADING_PAIR = new RegExp(String.raw`^\s*${NUMBER}\s*,\s*${NUMBER}(?![\d.])`)

/** Returns null outside the valid range, and for 0,0, which links use to mean "no position". */
export const createCoordinate = (lat: number, lon: number): LatLon | null =>
  Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0) ? { lat, lon } : null

export const parseLatLon = (value = ''): LatLon | null => {
  const match = LEADING_PAIR.exec(value)
  return match && createCoordinate(Number(match[1]), Number(match[2]))
}

export const parseLonLat = (value = ''): LatLon | null => {
  const match = LEADING_PAIR.exec(value)
  return match && createCoordinate(Number(match[2]), Number(match[1]))
}

export const parseSeparateLatLon = (lat = '', lon = ''): LatLon | null => parseLatLon(`${lat},${lon}`)

/** Reads a viewport such as `map=17/41.38/43.28` or `9/42.0/44.5`. */
export const parseZoomLatLon = (fragment: string): LatLon | null => {
  const match = /(?:^|map=)[\d.]+\/(-?[\d.]+)\/(-?[\d.]+)/.exec(fragment)
  return match && parseSeparateLatLon(match[1], match[2])
}
