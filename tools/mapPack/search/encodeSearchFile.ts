import { COORDINATE_SCALE } from '../../../mobile/domain/geo/LatLon'
import { getRowOffsets } from '../../../mobile/domain/mapPack/getRowOffsets'
import type { LocalizedName } from '../../../mobile/domain/mapPack/LocalizedName'
import type { Sections } from '../../../mobile/domain/mapPack/sectionFormat'
import { encodeStringTable } from '../../../mobile/domain/mapPack/stringTable'
import { MAP_CATEGORIES } from '../../../mobile/domain/mapSearch/categories'
import {
  type FEATURE_LAYOUT,
  type HOUSE_LAYOUT,
  SEARCH_LAYOUT,
  type SEGMENT_LAYOUT,
  type TEXT_LAYOUT,
} from '../../../mobile/domain/mapSearch/searchFormat'
import { LANGUAGES } from '../../../mobile/domain/settings/settings'
import { encodeSectionFile } from '../encodeSectionFile'
import { Interner } from '../Interner'
import { localizeName } from '../localizeName'
import { createTree } from './createSpatialLookup'
import { encodeTerms } from './encodeTerms'
import { compareByImportance, getFeatureBounds, type House, type SearchFeature } from './SearchFeature'

/** In `9-11` the second number ends a range. In `9-114` it is a flat. */
const MAX_HOUSE_RANGE_LENGTH = 10

const encodeDegrees = (degrees: number): number => Math.round(degrees * COORDINATE_SCALE)

const encodeFeatures = (features: SearchFeature[]): Sections<typeof FEATURE_LAYOUT> => ({
  lats: Int32Array.from(features, ({ point }) => encodeDegrees(point.lat)),
  lons: Int32Array.from(features, ({ point }) => encodeDegrees(point.lon)),
  categories: Uint8Array.from(features, ({ category }) => MAP_CATEGORIES.indexOf(category)),
  importances: Uint8Array.from(features, ({ importance }) => importance),
  radiiM: Uint16Array.from(features, ({ radiusM }) => radiusM ?? 0),
  spatialIndex: new Uint8Array(createTree(features.map(getFeatureBounds))?.data ?? new ArrayBuffer(0)),
})

const encodeTexts = (features: SearchFeature[]): Sections<typeof TEXT_LAYOUT> => {
  const texts = new Interner<LocalizedName | null>(JSON.stringify)
  texts.intern(null)
  const houses = features.flatMap((feature) => feature.houses ?? [])
  const textIndexes = {
    names: Uint32Array.from(features, ({ name }) => texts.intern(name)),
    addresses: Uint32Array.from(features, ({ address = null }) => texts.intern(address)),
    areas: Uint32Array.from(features, ({ area = null }) => texts.intern(area)),
    houseTexts: Uint32Array.from(houses, ({ number }) => texts.intern(localizeName({ name: number }))),
  }

  const strings = new Interner<string>()
  const textStrings = texts.values.flatMap((text) =>
    LANGUAGES.map((language) => strings.intern(text?.[language] ?? '')),
  )
  const { offsets: stringOffsets, codeUnits: stringCodeUnits } = encodeStringTable(strings.values)
  return { ...textIndexes, textStrings: Uint32Array.from(textStrings), stringOffsets, stringCodeUnits }
}

const parseHouseRange = ({ number }: House): { first: number; last: number } => {
  const [, firstText = '0', lastText = firstText] = /(\d{1,4})(?:-(\d+))?/.exec(number) ?? []
  const [first, last] = [Number(firstText), Number(lastText)]
  return { first, last: last > first && last - first <= MAX_HOUSE_RANGE_LENGTH ? last : first }
}

const encodeHouses = (features: SearchFeature[]): Sections<typeof HOUSE_LAYOUT> => {
  const houseRows = features.map((feature) => feature.houses ?? [])
  const houses = houseRows.flat()
  const ranges = houses.map(parseHouseRange)
  return {
    houseOffsets: getRowOffsets(houseRows),
    houseFirstNumbers: Uint16Array.from(ranges, ({ first }) => first),
    houseLastNumbers: Uint16Array.from(ranges, ({ last }) => last),
    houseLats: Int32Array.from(houses, ({ point }) => encodeDegrees(point.lat)),
    houseLons: Int32Array.from(houses, ({ point }) => encodeDegrees(point.lon)),
  }
}

const listSegmentCoordinates = ({ lines = [] }: SearchFeature): number[] =>
  lines.flatMap((line) => line.slice(1).flatMap((end, index) => [line[index].lat, line[index].lon, end.lat, end.lon]))

const encodeSegments = (features: SearchFeature[]): Sections<typeof SEGMENT_LAYOUT> => {
  const segmentRows = features.map(listSegmentCoordinates)
  return {
    segmentOffsets: getRowOffsets(segmentRows),
    segmentCoordinates: Int32Array.from(segmentRows.flat(), encodeDegrees),
  }
}

export const encodeSearchFile = (buildId: string, unsortedFeatures: SearchFeature[]): Uint8Array => {
  const features = unsortedFeatures.toSorted(compareByImportance)
  return encodeSectionFile(buildId, SEARCH_LAYOUT, {
    ...encodeFeatures(features),
    ...encodeTexts(features),
    ...encodeTerms(features),
    ...encodeHouses(features),
    ...encodeSegments(features),
  })
}
