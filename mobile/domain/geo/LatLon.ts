/** WGS 84 degrees. */
export interface LatLon {
  lat: number
  lon: number
}

/** Packs store a coordinate as a 32-bit integer of this many units a degree, which is OpenStreetMap's precision. */
export const COORDINATE_SCALE = 1e7
