import type { OsmTags } from '../../osm/OsmElement'
import { CAR_ACCESS_KEYS } from './access'

const UNPAVED_SURFACE =
  /^(unpaved|compacted|(fine_)?gravel|pebblestone|rock|ground|dirt|earth|soil|clay|grass|mud|sand)\b/
const ROUGH_SURFACES = ['sett', 'cobblestone', 'unhewn_cobblestone']
const ROUGH_SMOOTHNESS = ['bad', 'very_bad']
const FOUR_WHEEL_DRIVE_SMOOTHNESS = ['horrible', 'very_horrible']
const FOUR_WHEEL_DRIVE_TRACK_TYPES = ['grade4', 'grade5']

/** A closure for a season or for months, such as `no @ (Oct-May)`. One with a year is temporary and does not match. */
const SEASONAL_CLOSURE = /\bno\s*@\s*\(?\s*(winter|snow|jan|feb|mar|apr|sep|oct|nov|dec)/i

export const isUnpaved = ({ surface, highway, tracktype }: OsmTags): boolean => {
  if (surface !== undefined) {
    return UNPAVED_SURFACE.test(surface)
  }
  return tracktype === undefined ? highway === 'track' : tracktype !== 'grade1'
}

export const isRough = ({ surface = '', smoothness = '' }: OsmTags): boolean =>
  ROUGH_SURFACES.includes(surface) || ROUGH_SMOOTHNESS.includes(smoothness)

export const needsFourWheelDrive = (tags: OsmTags): boolean =>
  (tags['4wd_only'] ?? 'no') !== 'no' ||
  FOUR_WHEEL_DRIVE_SMOOTHNESS.includes(tags.smoothness ?? '') ||
  FOUR_WHEEL_DRIVE_TRACK_TYPES.includes(tags.tracktype ?? '') ||
  tags.ford === 'yes'

export const isSeasonal = (tags: OsmTags): boolean =>
  (tags.seasonal ?? 'no') !== 'no' ||
  tags.winter_service === 'no' ||
  CAR_ACCESS_KEYS.some((key) => SEASONAL_CLOSURE.test(tags[`${key}:conditional`] ?? ''))
