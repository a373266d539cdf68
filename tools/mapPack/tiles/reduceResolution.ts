import type { LegacyFeature, RawFeature } from 'geojson-vt'

type TilePosition = [x: number, y: number]

/** geojson-vt's geometry types. The first three are those of a vector tile. */
export const GEOMETRY_TYPES = { points: 1, lines: 2, rings: 3, singlePoint: 4 } as const

/** Positive for an outer ring, and negative for a hole. `coordinates` alternates between x and y. */
const getWinding = (coordinates: ArrayLike<number>): number => {
  let doubleArea = 0
  for (let offset = 2; offset < coordinates.length; offset += 2) {
    doubleArea += coordinates[offset - 2] * coordinates[offset + 1] - coordinates[offset] * coordinates[offset - 1]
  }
  return Math.sign(doubleArea)
}

/** Leaves out a position that rounds to the previous one. */
const divideCoordinates = (coordinates: ArrayLike<number>, divisor: number): number[] => {
  const quotients: number[] = []
  for (let offset = 0; offset < coordinates.length; offset += 2) {
    const x = Math.round(coordinates[offset] / divisor)
    const y = Math.round(coordinates[offset + 1] / divisor)
    if (offset === 0 || x !== quotients[quotients.length - 2] || y !== quotients[quotients.length - 1]) {
      quotients.push(x, y)
    }
  }
  return quotients
}

const toPositions = (coordinates: number[]): TilePosition[] => {
  const positions: TilePosition[] = []
  for (let offset = 0; offset < coordinates.length; offset += 2) {
    positions.push([coordinates[offset], coordinates[offset + 1]])
  }
  return positions
}

const dividePositions = (coordinates: ArrayLike<number>, divisor: number): TilePosition[] =>
  toPositions(divideCoordinates(coordinates, divisor))

/**
 * A map tells holes from outer rings by their winding alone. A sliver that rounding flattens or turns over is therefore
 * left out, and so are its holes.
 */
const divideRings = (rings: ArrayLike<number>[], divisor: number): number[][] => {
  const keptRings: number[][] = []
  let isOuterRingKept = false
  for (const ring of rings) {
    const winding = getWinding(ring)
    const dividedRing = divideCoordinates(ring, divisor)
    const hasSameWinding = winding !== 0 && getWinding(dividedRing) === winding
    if (winding > 0) {
      isOuterRingKept = hasSameWinding
    }
    if (isOuterRingKept && hasSameWinding) {
      keptRings.push(dividedRing)
    }
  }
  return keptRings
}

/** Divides the feature's coordinates by `divisor`. The geometry is empty when nothing of it remains visible. */
export const reduceResolution = (feature: RawFeature, divisor: number): LegacyFeature => {
  const tags = feature.tags ?? null
  switch (feature.type) {
    case GEOMETRY_TYPES.singlePoint:
      return { type: GEOMETRY_TYPES.points, tags, geometry: dividePositions([feature.x, feature.y], divisor) }
    case GEOMETRY_TYPES.points:
      return { type: feature.type, tags, geometry: dividePositions(feature.geometry, divisor) }
    case GEOMETRY_TYPES.lines: {
      const geometry = feature.geometry.map((line) => dividePositions(line, divisor)).filter((line) => line.length > 1)
      return { type: feature.type, tags, geometry }
    }
    case GEOMETRY_TYPES.rings:
      return { type: feature.type, tags, geometry: divideRings(feature.geometry, divisor).map(toPositions) }
  }
}
