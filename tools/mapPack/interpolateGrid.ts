export interface ElevationGrid {
  /** In metres, row by row. */
  values: ArrayLike<number>
  width: number
  height: number
  noDataValue: number | null
}

/** Below any land. Merging SRTM tiles can drop the tag that declares -32768 as their no-data value. */
const MIN_ELEVATION_M = -500

/** Bilinear interpolation over those of the four cells around column `x` and row `y` that have a value. */
export const interpolateGrid = (
  { values, width, height, noDataValue }: ElevationGrid,
  x: number,
  y: number,
): number | null => {
  let weightedSum = 0
  let weightSum = 0
  for (let row = Math.max(0, Math.floor(y)); row <= Math.min(height - 1, Math.floor(y) + 1); row++) {
    for (let column = Math.max(0, Math.floor(x)); column <= Math.min(width - 1, Math.floor(x) + 1); column++) {
      const value = values[row * width + column]
      if (value !== noDataValue && value >= MIN_ELEVATION_M) {
        const weight = (1 - Math.abs(x - column)) * (1 - Math.abs(y - row))
        weightedSum += value * weight
        weightSum += weight
      }
    }
  }
  return weightSum > 0 ? weightedSum / weightSum : null
}
