import fc from 'fast-check'
import {
  createCurrentSectionFeatures,
  createOtherSectionFeatures,
  createPositionFeatures,
  getSectionStartM,
} from '@/domain/mapStyle/overlayFeatures'

// 10 km with a point every 100 m. A point's longitude equals its distance, so a line's length can be read from it.
const DISTANCES_M = Array.from({ length: 101 }, (_, index) => index * 100)
const LINE = { lats: DISTANCES_M.map(() => 0), lons: DISTANCES_M, distancesM: DISTANCES_M }

const sumLengthsM = (features, isDriven) =>
  features
    .filter(({ properties }) => properties.isDriven === isDriven)
    .reduce((sum, { geometry: { coordinates } }) => sum + coordinates.at(-1)[0] - coordinates[0][0], 0)

describe('route features', () => {
  it('divide the whole route at the driven distance', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 10_000 }), (drivenM) => {
        const features = [
          ...createCurrentSectionFeatures(LINE, drivenM).features,
          ...createOtherSectionFeatures(LINE, getSectionStartM(drivenM)).features,
        ]

        expect(sumLengthsM(features, true)).toBeCloseTo(drivenM)
        expect(sumLengthsM(features, false)).toBeCloseTo(10_000 - drivenM)
      }),
    )
  })

  it('limit the section that changes with each fix to 2 km', () => {
    const { features } = createCurrentSectionFeatures(LINE, 4550)

    expect([sumLengthsM(features, true), sumLengthsM(features, false)]).toEqual([550, 1450])
  })
})

it.each([
  [0, 'position-arrow'],
  [null, 'position-dot'],
])('draws a position with headingDeg %s as %s', (headingDeg, image) => {
  const { features } = createPositionFeatures({ coordinate: { lat: 41.7, lon: 44.8 }, headingDeg })

  expect(features[0].properties.image).toBe(image)
})
