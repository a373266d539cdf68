import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec'
import { interpolateByZoom, selectByKind, selectTileLayer } from './expressions'
import type { MapPalette } from './palettes'

const createNatureLayers = (palette: MapPalette): LayerSpecification[] => [
  { id: 'land', type: 'background', paint: { 'background-color': palette.land } },
  {
    id: 'landcover',
    type: 'fill',
    ...selectTileLayer('landcover'),
    paint: { 'fill-color': selectByKind(palette.landcover), 'fill-antialias': false },
  },
  {
    id: 'hillshade',
    type: 'hillshade',
    source: 'terrain',
    maxzoom: 14,
    paint: {
      'hillshade-exaggeration': interpolateByZoom([
        [5, 0.28],
        [9, 0.24],
        [12, 0.12],
        [14, 0],
      ]),
      'hillshade-illumination-anchor': 'map',
      'hillshade-shadow-color': palette.hillShadow,
      'hillshade-accent-color': palette.hillShadow,
      'hillshade-highlight-color': palette.hillHighlight,
    },
  },
  {
    id: 'waterway',
    type: 'line',
    ...selectTileLayer('waterway'),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': palette.water,
      'line-width': interpolateByZoom(
        [
          [7, 0.5],
          [13, selectByKind({ river: 2.2, stream: 0.7 })],
          [18, selectByKind({ river: 14, stream: 4 })],
        ],
        1.3,
      ),
    },
  },
  { id: 'water', type: 'fill', ...selectTileLayer('water'), paint: { 'fill-color': palette.water } },
]

// The boundaries enclose territorial waters. The sea comes last, so that they end at the shore.
const createTerritoryLayers = (palette: MapPalette): LayerSpecification[] => [
  {
    id: 'occupied-tint',
    type: 'fill',
    ...selectTileLayer('occupied'),
    paint: { 'fill-color': palette.occupied, 'fill-opacity': 0.1 },
  },
  { id: 'occupied-hatch', type: 'fill', ...selectTileLayer('occupied'), paint: { 'fill-pattern': 'hatch' } },
  {
    id: 'occupation-line',
    type: 'line',
    ...selectTileLayer('occupied'),
    layout: { 'line-join': 'round' },
    paint: {
      'line-color': palette.occupied,
      'line-opacity': 0.75,
      'line-width': interpolateByZoom([
        [5, 0.7],
        [14, 2.5],
      ]),
    },
  },
  { id: 'abroad', type: 'fill', ...selectTileLayer('abroad'), paint: { 'fill-color': palette.abroad } },
  {
    id: 'border',
    type: 'line',
    ...selectTileLayer('border'),
    layout: { 'line-join': 'round' },
    paint: {
      'line-color': palette.border,
      'line-opacity': selectByKind({ national: 1, foreign: 0.35 }),
      'line-width': interpolateByZoom([
        [5, 1],
        [14, 3],
      ]),
    },
  },
  { id: 'sea', type: 'fill', ...selectTileLayer('sea'), paint: { 'fill-color': palette.water } },
]

const createStructureLayers = (palette: MapPalette): LayerSpecification[] => [
  {
    id: 'runway',
    type: 'line',
    ...selectTileLayer('runway'),
    paint: {
      'line-color': palette.runway,
      'line-width': interpolateByZoom(
        [
          [10, 1.5],
          [17, 100],
        ],
        1.9,
      ),
    },
  },
  {
    id: 'building',
    type: 'fill',
    ...selectTileLayer('building'),
    minzoom: 14,
    paint: {
      'fill-color': palette.building,
      'fill-outline-color': palette.buildingOutline,
      'fill-opacity': interpolateByZoom([
        [14, 0.2],
        [15.5, 1],
      ]),
    },
  },
  {
    id: 'railway',
    type: 'line',
    ...selectTileLayer('railway'),
    paint: {
      'line-color': palette.railway,
      'line-width': interpolateByZoom([
        [9, 0.4],
        [17, 1.4],
      ]),
    },
  },
  {
    id: 'railway-sleepers',
    type: 'line',
    ...selectTileLayer('railway'),
    minzoom: 14,
    paint: { 'line-color': palette.railway, 'line-width': 5, 'line-dasharray': [0.2, 3] },
  },
]

/** Everything below the roads. */
export const createGroundLayers = (palette: MapPalette): LayerSpecification[] => [
  ...createNatureLayers(palette),
  ...createTerritoryLayers(palette),
  ...createStructureLayers(palette),
]
