import { Polygon } from '@/domain/geo/Polygon'

describe('Polygon', () => {
  const createSquare = (min, max) => [
    { lat: min, lon: min },
    { lat: min, lon: max },
    { lat: max, lon: max },
    { lat: max, lon: min },
    { lat: min, lon: min },
  ]
  const polygon = Polygon.fromRings([createSquare(0, 10), createSquare(4, 6)])

  it.each([
    ['inside', 2, 2, true],
    ['level with a vertex', 4, 2, true],
    ['in a hole', 5, 5, false],
    ['outside', 5, -1, false],
  ])('classifies a point %s', (_, lat, lon, expected) => {
    expect(polygon.containsPoint({ lat, lon })).toBe(expected)
  })

  it('finds a crossing between two points that are both inside', () => {
    expect(polygon.intersectsBoundary({ lat: 5, lon: 3 }, { lat: 5, lon: 7 })).toBe(true)
  })

  it('is restored from its arrays', () => {
    expect(Polygon.fromArrays(polygon.segments, polygon.indexBytes).containsPoint({ lat: 2, lon: 2 })).toBe(true)
  })
})
