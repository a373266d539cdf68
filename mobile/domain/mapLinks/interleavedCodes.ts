// Geohashes and the short codes of OpenStreetMap and Organic Maps halve the world alternately on each axis, a bit at a time.
import type { LatLon } from '../geo/LatLon'

const LETTERS_AND_DIGITS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789'
const GEOHASH_ALPHABET = '0123456789bcdefghjkmnpqrstuvwxyz'

/** Returns the centre of the code's cell, or null for a character outside `alphabet`. */
const decodeInterleavedBits = (code: string, alphabet: string, firstAxis: keyof LatLon): LatLon | null => {
  const center = { lat: 0, lon: 0 }
  const stepDeg = { lat: 45, lon: 90 }
  let axis = firstAxis
  for (const character of code) {
    const value = alphabet.indexOf(character)
    if (value < 0) {
      return null
    }
    for (let mask = alphabet.length / 2; mask >= 1; mask /= 2) {
      center[axis] += value & mask ? stepDeg[axis] : -stepDeg[axis]
      stepDeg[axis] /= 2
      axis = axis === 'lat' ? 'lon' : 'lat'
    }
  }
  return code ? center : null
}

export const decodeGeohash = (code = ''): LatLon | null => decodeInterleavedBits(code, GEOHASH_ALPHABET, 'lon')

/** Trailing `-` signs only change the zoom. Old links have `@` for `~` and `=` for `-`. */
export const decodeOsmShortCode = (code = ''): LatLon | null =>
  decodeInterleavedBits(code.replace(/[-=]+$/, '').replace(/@/g, '~'), `${LETTERS_AND_DIGITS}_~`, 'lon')

/** The first of the ten characters is the zoom. */
export const decodeGe0Code = (code: string): LatLon | null =>
  code.length === 10 ? decodeInterleavedBits(code.slice(1), `${LETTERS_AND_DIGITS}-_`, 'lat') : null
