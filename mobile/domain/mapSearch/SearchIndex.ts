import Flatbush from 'flatbush'
import { COORDINATE_SCALE, type LatLon } from '../geo/LatLon'
import type { ByteRangeReader } from '../mapPack/ByteRangeReader'
import { openSectionFile, readSections } from '../mapPack/openSectionFile'
import type { Sections } from '../mapPack/sectionFormat'
import { decodeCodeUnits } from '../mapPack/stringTable'
import { LANGUAGES, type Language } from '../settings/settings'
import { MAP_CATEGORIES } from './categories'
import type { SearchResult } from './MapSearch'
import { FEATURE_LAYOUT, HOUSE_LAYOUT, SEARCH_LAYOUT, TERM_LAYOUT, TEXT_LAYOUT } from './searchFormat'
import { TermDictionary } from './TermDictionary'

const LOADED_LAYOUT = { ...FEATURE_LAYOUT, ...TEXT_LAYOUT, ...TERM_LAYOUT, ...HOUSE_LAYOUT }

/** One search file. Street geometry stays on disk, and everything else is in memory. */
export interface SearchIndex extends Sections<typeof LOADED_LAYOUT> {
  buildId: string
  dictionary: TermDictionary
  /** Null when the file has no features. */
  tree: Flatbush | null
  readSegmentCoordinates: (featureIndex: number) => Int32Array
}

export const openSearchIndex = (reader: ByteRangeReader): SearchIndex => {
  const file = openSectionFile(reader, SEARCH_LAYOUT)
  const sections = readSections(file, LOADED_LAYOUT)
  const { termOffsets, termCodes, spatialIndex } = sections
  const segmentOffsets = file.readSection('segmentOffsets')
  return {
    ...sections,
    buildId: file.buildId,
    dictionary: new TermDictionary(termOffsets, termCodes),
    tree: spatialIndex.length > 0 ? Flatbush.from(spatialIndex.buffer, spatialIndex.byteOffset) : null,
    readSegmentCoordinates: (featureIndex) =>
      file.readRange('segmentCoordinates', segmentOffsets[featureIndex], segmentOffsets[featureIndex + 1]),
  }
}

export const decodePoint = (lat: number, lon: number): LatLon => ({
  lat: lat / COORDINATE_SCALE,
  lon: lon / COORDINATE_SCALE,
})

export const getFeaturePoint = (index: SearchIndex, featureIndex: number): LatLon =>
  decodePoint(index.lats[featureIndex], index.lons[featureIndex])

export const getHousePoint = (index: SearchIndex, houseIndex: number): LatLon =>
  decodePoint(index.houseLats[houseIndex], index.houseLons[houseIndex])

export const readText = (index: SearchIndex, textIndex: number, language: Language): string => {
  const stringIndex = index.textStrings[textIndex * LANGUAGES.length + LANGUAGES.indexOf(language)]
  const { stringCodeUnits, stringOffsets } = index
  return decodeCodeUnits(stringCodeUnits.subarray(stringOffsets[stringIndex], stringOffsets[stringIndex + 1]))
}

/** A feature, or one house of a street. */
export interface IndexEntry {
  index: SearchIndex
  featureIndex: number
  houseIndex?: number
}

export const readResult = ({ index, featureIndex, houseIndex }: IndexEntry, language: Language): SearchResult => {
  const category = MAP_CATEGORIES[index.categories[featureIndex]] ?? 'other'
  const feature: SearchResult = {
    id: `${category}/${featureIndex}`,
    category,
    name: readText(index, index.names[featureIndex], language) || null,
    address: readText(index, index.addresses[featureIndex], language) || null,
    area: readText(index, index.areas[featureIndex], language) || null,
    coordinate: getFeaturePoint(index, featureIndex),
  }
  if (houseIndex === undefined) {
    return feature
  }
  return {
    ...feature,
    id: `address/${houseIndex}`,
    category: 'address',
    name: `${feature.name} ${readText(index, index.houseTexts[houseIndex], language)}`,
    coordinate: getHousePoint(index, houseIndex),
  }
}
