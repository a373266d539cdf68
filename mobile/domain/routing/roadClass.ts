/** From most to least important. */
export const ROAD_CLASSES = [
  'motorway',
  'trunk',
  'primary',
  'secondary',
  'tertiary',
  'unclassified',
  'residential',
  'livingStreet',
  'service',
  'track',
] as const

export type RoadClass = (typeof ROAD_CLASSES)[number]

export type RoadTier = 'highway' | 'main' | 'local'

export const ROAD_TIERS: Record<RoadClass, RoadTier> = {
  motorway: 'highway',
  trunk: 'highway',
  primary: 'main',
  secondary: 'main',
  tertiary: 'main',
  unclassified: 'local',
  residential: 'local',
  livingStreet: 'local',
  service: 'local',
  track: 'local',
}

/** Service roads and tracks lead to yards and fields. Any other road is a street, however small. */
export const isStreet = (roadClass: RoadClass): boolean => roadClass !== 'service' && roadClass !== 'track'
