import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec'
import { createMapStyle } from '@/domain/mapStyle/createMapStyle'
import { createMarkerLayers, createPositionLayers, createRouteLayers } from '@/domain/mapStyle/overlayLayers'
import { DAY_PALETTE, NIGHT_PALETTE } from '@/domain/mapStyle/palettes'

const createPack = (...names) => ({
  files: names.map((name) => ({ name: `${name}.pmtiles`, chunkSha256: ['00000001'] })),
})

const createStyle = ({
  hasStreetNames = true,
  base = createPack('backdrop', 'features', 'terrain'),
  ...options
} = {}) =>
  createMapStyle({
    installation: {
      hasStreetNames,
      manifest: { buildId: 'build', packs: { base, streetNames: createPack('street-labels') } },
    },
    directoryUrl: 'file:///packs/',
    palette: DAY_PALETTE,
    language: 'en',
    ...options,
  })

const findLayer = (style, layerId) => style.layers.find(({ id }) => id === layerId)

describe('createMapStyle', () => {
  it.each([
    ['by day', {}],
    ['at night', { palette: NIGHT_PALETTE }],
    ['without street names', { hasStreetNames: false }],
    ['without terrain', { base: createPack('backdrop', 'features') }],
  ])('is a valid MapLibre style %s', (_, options) => {
    expect(validateStyleMin(createStyle(options))).toEqual([])
  })

  it('reads tiles, glyphs and icons from the stored files', () => {
    expect(createStyle()).toMatchObject({
      glyphs: 'file:///packs/build-3-glyphs-{fontstack}-{range}.pbf',
      sprite: 'file:///packs/build-3-sprite',
      sources: { streetLabels: { url: 'pmtiles://file:///packs/build-1-street-labels.pmtiles' } },
    })
  })

  it('labels in the requested language', () => {
    expect(findLayer(createStyle({ language: 'ka' }), 'label-town').layout['text-field']).toEqual(['get', 'ka'])
  })

  it('has no street labels without the street-names pack', () => {
    expect(findLayer(createStyle({ hasStreetNames: false }), 'label-street')).toBeUndefined()
  })
})

it.each([
  ['route', createRouteLayers],
  ['marker', createMarkerLayers],
  ['position', createPositionLayers],
])('has valid %s layers', (_, createLayers) => {
  const sources = { overlay: { type: 'geojson', data: { type: 'FeatureCollection', features: [] } } }

  expect(validateStyleMin({ version: 8, sources, layers: createLayers('overlay', DAY_PALETTE) })).toEqual([])
})
