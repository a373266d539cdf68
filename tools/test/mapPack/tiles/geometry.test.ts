import fc from 'fast-check'
import { createSea, toBoundsRing } from '../../../mapPack/tiles/createSea'
import { joinLines } from '../../../mapPack/tiles/joinLines'
import { isPointCovered } from './readArchive'

describe('joinLines', () => {
  const listSegments = (lines) =>
    lines.flatMap((line) => line.slice(1).map((end, index) => `${line[index]} ${end}`)).sort()

  it('keeps every segment and its direction', () => {
    const position = fc.tuple(fc.nat(3), fc.nat(3))
    fc.assert(
      fc.property(fc.array(fc.array(position, { minLength: 2, maxLength: 4 })), (lines) => {
        expect(listSegments(joinLines(lines, true))).toEqual(listSegments(lines))
      }),
    )
  })

  it.each([
    [false, 1],
    [true, 2],
  ])('with isDirected %s makes %i lines of two that meet head on', (isDirected, expectedCount) => {
    const lines = [0, 2].map((x) => [
      [x, 0],
      [1, 0],
    ])

    expect(joinLines(lines, isDirected)).toHaveLength(expectedCount)
  })
})

describe('createSea', () => {
  const land = [[toBoundsRing({ west: 41.5, south: 38, east: 48, north: 46 })]]
  const createCoastline = (northLat, southLat) => [northLat, southLat].map((lat) => [41.6, lat])
  const isSea = (coastlines, point) =>
    isPointCovered([{ geometry: { coordinates: createSea(coastlines, land) } }], point)

  it.each([
    [41.55, true],
    [41.65, false],
  ])('follows the coastline rather than the coarse land at longitude %f', (lon, expected) => {
    expect(isSea([createCoastline(43, 41)], { lat: 42, lon })).toBe(expected)
  })

  it('bridges a gap in the coastline', () => {
    expect(isSea([createCoastline(41.9, 41), createCoastline(43, 42.1)], { lat: 42, lon: 41.55 })).toBe(true)
  })

  it('follows the coarse land without a coastline', () => {
    expect(isSea([], { lat: 42, lon: 41.45 })).toBe(true)
  })
})
