import type {
  ExpressionSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec'
import { interpolateByZoom } from './expressions'
import type { MapPalette } from './palettes'

const IS_DRIVEN: ExpressionSpecification = ['==', ['get', 'isDriven'], true]

export const createRouteLayers = (source: string, palette: MapPalette): LineLayerSpecification[] => [
  {
    id: `${source}-casing`,
    type: 'line',
    source,
    filter: ['!', IS_DRIVEN],
    layout: { 'line-join': 'round' },
    paint: {
      'line-color': palette.routeCasing,
      'line-width': interpolateByZoom(
        [
          [5, 6],
          [12, 8.5],
          [15, 17],
          [18, 28],
        ],
        1.3,
      ),
    },
  },
  {
    id: `${source}-line`,
    type: 'line',
    source,
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': ['case', IS_DRIVEN, palette.routeDriven, palette.route],
      'line-width': interpolateByZoom(
        [
          [5, 4],
          [12, 6],
          [15, 13.5],
          [18, 23],
        ],
        1.3,
      ),
    },
  },
]

export const createMarkerLayers = (source: string): SymbolLayerSpecification[] => [
  { id: source, type: 'symbol', source, layout: { 'icon-image': ['get', 'image'], 'icon-allow-overlap': true } },
]

export const createPositionLayers = (source: string): SymbolLayerSpecification[] => [
  {
    id: source,
    type: 'symbol',
    source,
    layout: {
      'icon-image': ['get', 'image'],
      'icon-allow-overlap': true,
      'icon-ignore-placement': true,
      'icon-rotate': ['get', 'headingDeg'],
      'icon-rotation-alignment': 'map',
    },
    paint: { 'icon-opacity': ['case', ['==', ['get', 'isEstimated'], true], 0.6, 1] },
  },
]
