// The contract between the tile builder and the style. Changing it requires a new map pack formatVersion.

/** The PMTiles archives, by the id of the style source that reads each. */
export const TILE_FILE_NAMES = {
  backdrop: 'backdrop.pmtiles',
  features: 'features.pmtiles',
  terrain: 'terrain.pmtiles',
  streetLabels: 'street-labels.pmtiles',
} as const

export type TileSourceId = keyof typeof TILE_FILE_NAMES

/** The source that holds each vector layer. */
export const TILE_LAYER_SOURCES = {
  sea: 'backdrop',
  abroad: 'backdrop',
  occupied: 'backdrop',
  border: 'backdrop',
  region: 'backdrop',
  landcover: 'features',
  water: 'features',
  waterway: 'features',
  building: 'features',
  runway: 'features',
  railway: 'features',
  road: 'features',
  roadNumber: 'features',
  settlement: 'features',
  poi: 'features',
  street: 'streetLabels',
  houseNumber: 'streetLabels',
} as const satisfies Record<string, TileSourceId>

export type TileLayerName = keyof typeof TILE_LAYER_SOURCES

export const MIN_TILE_ZOOM = 4
export const TERRAIN_TILE_SIZE = 256

/** Least important first, which is the drawing order. */
export const ROAD_KINDS = [
  'track',
  'service',
  'minor',
  'tertiary',
  'secondary',
  'primary',
  'trunk',
  'motorway',
] as const

export type RoadKind = (typeof ROAD_KINDS)[number]
export type RoadLevel = 'tunnel' | 'ground' | 'bridge'

export type LandcoverKind =
  'farmland' | 'residential' | 'industrial' | 'grass' | 'wood' | 'park' | 'pitch' | 'sand' | 'glacier'

export type SettlementKind = 'capital' | 'city' | 'town' | 'village' | 'hamlet' | 'district'
export type RegionKind = 'country' | 'sea' | 'occupied'

/** Each has the sprite image `poi-<kind>`. Most important first: an earlier kind wins a label collision. */
export const POI_KINDS = [
  'airport',
  'pass',
  'station',
  'fuel',
  'inspection',
  'charging',
  'landmark',
  'hospital',
  'park',
  'peak',
  'mall',
  'worship',
  'repair',
  'carWash',
  'parking',
  'police',
  'school',
  'hotel',
  'shop',
  'pharmacy',
  'food',
] as const

export type PoiKind = (typeof POI_KINDS)[number]

/** Each has the sprite image `marker-<kind>`, whose centre is the marked point. */
export type MarkerKind =
  'destination' | 'start' | 'home' | 'work' | 'saved' | 'result' | 'parking' | 'camera' | 'crossing' | 'bump'

export const SPRITE_FILE_STEM = 'sprite'

export const FONT_STACKS = { regular: 'FiraGO-Regular', medium: 'FiraGO-Medium' } as const

export const getGlyphFileName = (fontStack: string, range: string): string => `glyphs-${fontStack}-${range}.pbf`
