import fc from 'fast-check'
import { FeatureTable } from '../../../mapPack/tiles/FeatureTable'
import { GEOMETRY_TYPES, reduceResolution } from '../../../mapPack/tiles/reduceResolution'

describe('FeatureTable', () => {
  const degrees = fc.integer({ min: -180e7, max: 180e7 }).map((units) => units / 1e7)
  const position = fc.tuple(degrees, degrees)
  const line = fc.array(position, { maxLength: 4 })
  const feature = fc.record({
    layer: fc.constantFrom('road', 'water'),
    minZoom: fc.nat(14),
    areaM2: fc.nat(),
    priority: fc.nat(200),
    properties: fc.record({ kind: fc.string() }),
    geometry: fc.oneof(
      fc.record({ type: fc.constant('Point'), coordinates: position }),
      fc.record({ type: fc.constant('LineString'), coordinates: line }),
      fc.record({ type: fc.constant('MultiPolygon'), coordinates: fc.array(fc.array(line, { maxLength: 3 })) }),
    ),
  })

  it('returns any features as they were added', () => {
    fc.assert(
      fc.property(fc.array(feature), (features) => {
        const table = new FeatureTable()
        const indexes = features.map((addedFeature) => table.addFeature(addedFeature))

        expect(indexes.map((index) => table.getFeature(index))).toEqual(features)
      }),
    )
  })
})

describe('reduceResolution', () => {
  const SQUARE = [0, 0, 100, 0, 100, 100, 0, 100, 0, 0]
  const HOLE = [20, 20, 20, 40, 40, 40, 20, 20]
  const reduceGeometry = (type, geometry) =>
    reduceResolution({ type, geometry }, 10).geometry.map((part) => part.flat())

  it('leaves out a position that rounds to the previous one', () => {
    expect(reduceGeometry(GEOMETRY_TYPES.lines, [[0, 0, 2, 1, 50, 0]])).toEqual([[0, 0, 5, 0]])
  })

  it('leaves out a line that rounds to a point', () => {
    expect(reduceGeometry(GEOMETRY_TYPES.lines, [[0, 0, 2, 1]])).toEqual([])
  })

  it('keeps the hole of a ring', () => {
    expect(reduceGeometry(GEOMETRY_TYPES.rings, [SQUARE, HOLE])).toHaveLength(2)
  })

  it('leaves out a ring that rounding turns over, with its hole', () => {
    const sliver = [0, 4, 50, 5, 100, 14, 0, 4]

    expect(reduceGeometry(GEOMETRY_TYPES.rings, [SQUARE, sliver, HOLE])).toHaveLength(1)
  })
})
