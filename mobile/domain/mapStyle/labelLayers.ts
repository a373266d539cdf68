import type { ExpressionSpecification, SymbolLayerSpecification } from '@maplibre/maplibre-gl-style-spec'
import type { Language } from '../settings/settings'
import { interpolateByZoom, matchKinds, selectByKind, selectTileLayer } from './expressions'
import type { MapPalette } from './palettes'
import { FONT_STACKS, type TileLayerName } from './tileSchema'

interface Label extends Pick<SymbolLayerSpecification, 'id' | 'filter' | 'minzoom' | 'maxzoom' | 'layout' | 'paint'> {
  tileLayer: TileLayerName
  color: string
}

/** The route is drawn below this layer: over street names, which would hide it, and under all later labels. */
export const ROAD_NUMBER_LAYER_ID = 'label-road-number'

const MEDIUM_FONT = [FONT_STACKS.medium]

// Tiles end at zoom 14, so a feature that appears later carries its own `minZoom`.
const IS_VISIBLE_AT_ZOOM: ExpressionSpecification = ['>=', ['zoom'], ['get', 'minZoom']]

const listLineLabels = (palette: MapPalette): Label[] => [
  {
    id: 'label-waterway',
    tileLayer: 'waterway',
    color: palette.labelWater,
    minzoom: 11,
    layout: { 'symbol-placement': 'line', 'symbol-spacing': 400, 'text-size': 12, 'text-letter-spacing': 0.1 },
    paint: { 'text-halo-width': 0.6 },
  },
  {
    id: 'label-house-number',
    tileLayer: 'houseNumber',
    color: palette.labelMuted,
    minzoom: 17,
    layout: { 'text-field': ['get', 'number'], 'text-size': 10.5, 'text-padding': 4 },
    paint: { 'text-halo-width': 0 },
  },
  {
    id: 'label-street',
    tileLayer: 'street',
    color: palette.labelSecondary,
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 220,
      'symbol-sort-key': ['get', 'rank'],
      'text-max-angle': 35,
      'text-pitch-alignment': 'viewport',
      'text-size': interpolateByZoom([
        [13, 10.5],
        [16, 12],
        [18, 14.5],
      ]),
    },
  },
  {
    id: ROAD_NUMBER_LAYER_ID,
    tileLayer: 'roadNumber',
    color: palette.labelOnShield,
    layout: {
      'icon-image': ['concat', 'shield-', ['get', 'kind']],
      'icon-text-fit': 'both',
      'icon-text-fit-padding': [2, 5, 1, 5],
      'symbol-sort-key': selectByKind({ international: 0, national: 1 }),
      'text-font': MEDIUM_FONT,
      'text-padding': 8,
      'text-size': 10.5,
    },
    paint: { 'text-halo-width': 0, 'icon-opacity': palette.poiOpacity },
  },
]

const listPointLabels = (palette: MapPalette): Label[] => [
  {
    id: 'label-poi',
    tileLayer: 'poi',
    color: palette.labelSecondary,
    filter: IS_VISIBLE_AT_ZOOM,
    layout: {
      'icon-image': ['concat', 'poi-', ['get', 'kind']],
      'icon-padding': 10,
      'symbol-sort-key': ['get', 'rank'],
      'text-anchor': 'top',
      'text-max-width': 9,
      'text-offset': [0, 1.05],
      'text-optional': true,
      'text-size': 11,
    },
    paint: { 'icon-opacity': palette.poiOpacity },
  },
  {
    id: 'label-district',
    tileLayer: 'settlement',
    color: palette.labelMuted,
    filter: matchKinds('district'),
    maxzoom: 16,
    layout: {
      'text-font': MEDIUM_FONT,
      'text-letter-spacing': 0.06,
      'text-padding': 10,
      'text-size': interpolateByZoom([
        [11, 11],
        [15, 15],
      ]),
    },
  },
  {
    id: 'label-village',
    tileLayer: 'settlement',
    color: palette.labelSecondary,
    filter: matchKinds('village', 'hamlet'),
    maxzoom: 16,
    layout: {
      'symbol-sort-key': ['get', 'rank'],
      'text-padding': 10,
      'text-size': interpolateByZoom([
        [9, 10.5],
        [15, 15],
      ]),
    },
  },
  {
    id: 'label-region',
    tileLayer: 'region',
    color: palette.labelMuted,
    layout: {
      'text-letter-spacing': 0.1,
      'text-size': interpolateByZoom([
        [5, selectByKind({ country: 12, occupied: 10 })],
        [9, selectByKind({ country: 17, occupied: 13 })],
      ]),
    },
    paint: {
      'text-color': selectByKind({
        country: palette.labelMuted,
        sea: palette.labelWater,
        occupied: palette.labelOccupied,
      }),
      'text-halo-width': selectByKind({ country: 0, occupied: 1.2 }),
    },
  },
  {
    id: 'label-town',
    tileLayer: 'settlement',
    color: palette.label,
    filter: matchKinds('capital', 'city', 'town'),
    maxzoom: 14,
    layout: {
      'icon-image': ['step', ['zoom'], 'settlement', 10, ''],
      'icon-size': selectByKind({ capital: 1.25, city: 1, town: 0.8 }),
      'symbol-sort-key': ['get', 'rank'],
      'text-font': MEDIUM_FONT,
      'text-padding': 4,
      'text-radial-offset': 0.45,
      'text-variable-anchor': ['bottom', 'top', 'left', 'right'],
      'text-size': interpolateByZoom([
        [5, selectByKind({ capital: 14, city: 11.5, town: 10 })],
        [12, selectByKind({ capital: 22, city: 19, town: 16 })],
      ]),
    },
  },
]

/** A later layer wins a collision with an earlier one. */
export const createLabelLayers = (palette: MapPalette, language: Language): SymbolLayerSpecification[] =>
  [...listLineLabels(palette), ...listPointLabels(palette)].map(({ tileLayer, color, layout, paint, ...layer }) => ({
    ...layer,
    ...selectTileLayer(tileLayer),
    type: 'symbol',
    layout: {
      'text-field': ['get', language],
      'text-font': [FONT_STACKS.regular],
      'text-line-height': 1.15,
      ...layout,
    },
    paint: { 'text-color': color, 'text-halo-color': palette.labelHalo, 'text-halo-width': 1.3, ...paint },
  }))
