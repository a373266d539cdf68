import type { ExpressionSpecification, LayerSpecification } from '@maplibre/maplibre-gl-style-spec'
import { interpolateByZoom, matchKinds, selectByKind, selectTileLayer } from './expressions'
import type { MapPalette } from './palettes'
import { ROAD_KINDS, type RoadKind, type RoadLevel } from './tileSchema'

const WIDTH_ZOOMS = [5, 9, 12, 14, 16, 19]

/** In points, at each of `WIDTH_ZOOMS`. A road of width 0 shows as a hairline in its casing colour. */
const ROAD_WIDTHS: Record<RoadKind, number[]> = {
  track: [0, 0, 0.5, 0.8, 1.4, 4],
  service: [0, 0, 0, 0.8, 3, 16],
  minor: [0, 0, 0.5, 2.2, 7, 34],
  tertiary: [0, 0.3, 1.5, 3.6, 10, 42],
  secondary: [0.2, 0.9, 2.2, 4.6, 11.5, 48],
  primary: [0.6, 1.7, 2.8, 5.4, 13, 54],
  trunk: [1.3, 2.5, 3.4, 6, 14, 58],
  motorway: [1.7, 3, 3.8, 6.4, 15, 62],
}

/** Both sides together, at each of `WIDTH_ZOOMS`. */
const CASING_WIDTHS = [0.7, 1, 1.1, 1.4, 1.8, 3]
const LINK_WIDTH_RATIO = 0.6

/** Below this zoom, bridges and tunnels look like other roads. */
const LEVEL_DETAIL_ZOOM = 12

const selectByRoadKind = (getValue: (kind: RoadKind) => number): ExpressionSpecification =>
  selectByKind(Object.fromEntries(ROAD_KINDS.map((kind) => [kind, getValue(kind)])))

const getRoadWidth = (hasCasing: boolean): ExpressionSpecification =>
  interpolateByZoom(
    WIDTH_ZOOMS.map((zoom, index) => [
      zoom,
      [
        '+',
        ['*', selectByRoadKind((kind) => ROAD_WIDTHS[kind][index]), ['case', ['has', 'isLink'], LINK_WIDTH_RATIO, 1]],
        hasCasing ? CASING_WIDTHS[index] : 0,
      ],
    ]),
    1.5,
  )

// A slip road is drawn below the roads that it connects.
const SORT_KEY: ExpressionSpecification = [
  'case',
  ['has', 'isLink'],
  ROAD_KINDS.indexOf('minor') + 0.5,
  selectByRoadKind((kind) => ROAD_KINDS.indexOf(kind)),
]

const createLevelLayers = (palette: MapPalette, level: RoadLevel): LayerSpecification[] => {
  const filter: ExpressionSpecification = ['all', ['==', ['get', 'level'], level], ['!', matchKinds('track')]]
  const opacity =
    level === 'tunnel'
      ? interpolateByZoom([
          [LEVEL_DETAIL_ZOOM - 1, 1],
          [LEVEL_DETAIL_ZOOM, 0.45],
        ])
      : 1
  return [
    {
      id: `road-${level}-casing`,
      type: 'line',
      ...selectTileLayer('road'),
      filter,
      // A round cap would draw an arc across the road that a bridge continues.
      layout: { 'line-cap': level === 'ground' ? 'round' : 'butt', 'line-join': 'round', 'line-sort-key': SORT_KEY },
      paint: {
        'line-color': selectByKind(palette.roadCasing),
        'line-width': getRoadWidth(true),
        'line-opacity': opacity,
      },
    },
    {
      id: `road-${level}`,
      type: 'line',
      ...selectTileLayer('road'),
      filter,
      layout: { 'line-cap': 'round', 'line-join': 'round', 'line-sort-key': SORT_KEY },
      paint: { 'line-color': selectByKind(palette.road), 'line-width': getRoadWidth(false), 'line-opacity': opacity },
    },
  ]
}

export const createRoadLayers = (palette: MapPalette): LayerSpecification[] => [
  {
    id: 'track',
    type: 'line',
    ...selectTileLayer('road'),
    filter: matchKinds('track'),
    paint: { 'line-color': palette.road.track, 'line-width': getRoadWidth(false), 'line-dasharray': [4, 2] },
  },
  ...createLevelLayers(palette, 'tunnel'),
  ...createLevelLayers(palette, 'ground'),
  {
    id: 'road-unpaved',
    type: 'line',
    ...selectTileLayer('road'),
    minzoom: LEVEL_DETAIL_ZOOM,
    filter: ['all', ['has', 'isUnpaved'], ['!', matchKinds('track', 'service')]],
    paint: {
      'line-color': palette.road.track,
      'line-width': interpolateByZoom([
        [12, 0.5],
        [18, 2],
      ]),
      'line-dasharray': [2, 3],
    },
  },
  ...createLevelLayers(palette, 'bridge'),
  {
    id: 'road-one-way',
    type: 'symbol',
    ...selectTileLayer('road'),
    minzoom: 15.5,
    filter: ['all', ['has', 'isOneWay'], ['!', matchKinds('track', 'service')]],
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 140,
      'icon-image': 'one-way',
      'icon-size': interpolateByZoom([
        [15.5, 0.7],
        [18, 1.2],
      ]),
    },
  },
]
