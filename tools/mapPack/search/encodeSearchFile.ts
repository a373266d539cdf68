import { COORDINATE_SCALE } from '../../../mobile/domain/geo/LatLon'
import type { LocalizedName } from '../../../mobile/domain/mapPack/LocalizedName'
import { encodeStringTable } from '../../../mobile/domain/mapPack/stringTable'
import { MAP_CATEGORIES } from '../../../mobile/domain/mapSearch/categories'
import { SEARCH_LAYOUT } from '../../../mobile/domain/mapSearch/searchFormat'
import { LANGUAGES } from '../../../mobile/domain/settings/settings'
import { encodeSectionFile } from '../encodeSectionFile'
import { Interner } from '../Interner'
import { localizeName } from '../localizeName'
import { createTree } from './createSpatialLookup'
import { listContextTerms, listNameTerms } from './listTerms'
import { getFeatureBounds, type House, type SearchFeature } from './SearchFeature'

/** In `9-11` the second number ends a range. In `9-114` it is a flat. */
const MAX_HOUSE_RANGE_LENGTH = 10

const encodeDegrees = (degrees: number): number => Math.round(degrees * COORDINATE_SCALE)

const getOffsets = (rows: unknown[][]): Uint32Array => {
  const offsets = new Uint32Array(rows.length + 1)
  rows.forEach((row, index) => {
    offsets[index + 1] = offsets[index] + row.length
  })
  return offsets
}

const invertRows = (termRows: number[][], termCount: number): number[][] => {
  const postingRows = Array.from({ length: termCount }, (): number[] => [])
  termRows.forEach((row, featureIndex) => row.forEach((termIndex) => postingRows[termIndex].push(featureIndex)))
  return postingRows
}

const listSegmentCoordinates = ({ lines = [] }: SearchFeature): number[] =>
  lines.flatMap((line) => line.slice(1).flatMap((end, index) => [line[index].lat, line[index].lon, end.lat, end.lon]))

const parseHouseRange = ({ number }: House): [first: number, last: number] => {
  const [, firstText = '0', lastText = firstText] = /(\d{1,4})(?:-(\d+))?/.exec(number) ?? []
  const [first, last] = [Number(firstText), Number(lastText)]
  return last > first && last - first <= MAX_HOUSE_RANGE_LENGTH ? [first, last] : [first, first]
}

export const encodeSearchFile = (buildId: string, unsortedFeatures: SearchFeature[]): Uint8Array => {
  const features = unsortedFeatures.toSorted((left, right) => right.importance - left.importance)

  const nameShares = features.map(listNameTerms)
  const nameTerms = nameShares.map((shareByTerm) => [...shareByTerm.keys()])
  const contextTerms = features.map(listContextTerms)
  const terms = new Interner<string>()
  Array.from(new Set([nameTerms, contextTerms].flat(2)))
    .sort()
    .forEach((term) => terms.intern(term))
  const termTable = encodeStringTable(terms.values)
  const nameRows = nameTerms.map((row) => row.map((term) => terms.intern(term)))
  const contextRows = contextTerms.map((row) => row.map((term) => terms.intern(term)))
  const namePostingRows = invertRows(nameRows, terms.values.length)
  const contextPostingRows = invertRows(contextRows, terms.values.length)

  const segmentRows = features.map(listSegmentCoordinates)
  const houseRows = features.map((feature) => feature.houses ?? [])
  const houses = houseRows.flat()

  const texts = new Interner<LocalizedName | null>(JSON.stringify)
  const internText = (text?: LocalizedName | null): number => texts.intern(text ?? null)
  internText(null)
  const textSections = {
    names: Uint32Array.from(features, ({ name }) => internText(name)),
    addresses: Uint32Array.from(features, ({ address }) => internText(address)),
    areas: Uint32Array.from(features, ({ area }) => internText(area)),
    houseTexts: Uint32Array.from(houses, ({ number }) => internText(localizeName({ name: number }))),
  }
  const strings = new Interner<string>()
  const textStrings = texts.values.flatMap((text) =>
    LANGUAGES.map((language) => strings.intern(text?.[language] ?? '')),
  )
  const stringTable = encodeStringTable(strings.values)

  return encodeSectionFile(buildId, SEARCH_LAYOUT, {
    ...textSections,
    lats: Int32Array.from(features, ({ point }) => encodeDegrees(point.lat)),
    lons: Int32Array.from(features, ({ point }) => encodeDegrees(point.lon)),
    categories: Uint8Array.from(features, ({ category }) => MAP_CATEGORIES.indexOf(category)),
    importances: Uint8Array.from(features, ({ importance }) => importance),
    radiiM: Uint16Array.from(features, ({ radiusM }) => radiusM ?? 0),
    spatialIndex: new Uint8Array(createTree(features.map(getFeatureBounds))?.data ?? new ArrayBuffer(0)),
    textStrings: Uint32Array.from(textStrings),
    stringOffsets: stringTable.offsets,
    stringCodeUnits: stringTable.codeUnits,
    termOffsets: termTable.offsets,
    termCodes: Uint8Array.from(termTable.codeUnits),
    nameTermOffsets: getOffsets(nameRows),
    nameTerms: Uint32Array.from(nameRows.flat()),
    nameTermShares: Uint8Array.from(nameShares.flatMap((shareByTerm) => [...shareByTerm.values()])),
    contextTermOffsets: getOffsets(contextRows),
    contextTerms: Uint32Array.from(contextRows.flat()),
    namePostingOffsets: getOffsets(namePostingRows),
    namePostings: Uint32Array.from(namePostingRows.flat()),
    contextPostingOffsets: getOffsets(contextPostingRows),
    contextPostings: Uint32Array.from(contextPostingRows.flat()),
    segmentOffsets: getOffsets(segmentRows),
    segmentCoordinates: Int32Array.from(segmentRows.flat(), encodeDegrees),
    houseOffsets: getOffsets(houseRows),
    houseFirstNumbers: Uint16Array.from(houses, (house) => parseHouseRange(house)[0]),
    houseLastNumbers: Uint16Array.from(houses, (house) => parseHouseRange(house)[1]),
    houseLats: Int32Array.from(houses, ({ point }) => encodeDegrees(point.lat)),
    houseLons: Int32Array.from(houses, ({ point }) => encodeDegrees(point.lon)),
  })
}
