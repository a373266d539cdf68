import type { LatLon } from '../geo/LatLon'
import { createCoordinate } from './coordinatePairs'

const DECIMAL = String.raw`\d{1,3}(?:[.,]\d+)?`
const DEGREES = String.raw`\d{1,3}(?:°|:| ) ?`
const MINUTES = String.raw`\d{1,2}(?:'|:| ) ?`

/** Degrees with minutes and optional seconds. The last of these may have a fraction. */
const SEXAGESIMAL = `${DEGREES}(?:${MINUTES})?${DECIMAL}['"]?`
const ANGLE = `(${SEXAGESIMAL}|${DECIMAL}°?)`
const SEPARATOR = '(?: ?[,;/] ?| )'
const START = String.raw`(?<![\w.])`
const END = String.raw`(?!\w|\.\d)`

const HEMISPHERE_LAST = new RegExp(`${START}${ANGLE} ?([NSEW])${SEPARATOR}?${ANGLE} ?([NSEW])${END}`, 'i')
const HEMISPHERE_FIRST = new RegExp(`${START}([NSEW]) ?${ANGLE}${SEPARATOR}?([NSEW]) ?${ANGLE}${END}`, 'i')

const createPairPattern = (start: string, angle: string, end: string): RegExp =>
  new RegExp(`${start}([+-]?${angle})${SEPARATOR}([+-]?${angle})${end}`)

/** Without hemispheres, numbers inside a sentence count only if they have a degree sign or three decimals. */
const SIGNED_PAIRS = [
  createPairPattern('^[([]?', String.raw`\d{1,3}\.\d+°?`, String.raw`[)\]]?$`),
  createPairPattern('^', String.raw`${DEGREES}(?:${MINUTES}${DECIMAL}|\d{1,2}\.\d+)['"]?`, '$'),
  createPairPattern(START, String.raw`\d{1,3}° ?(?:${MINUTES})?${DECIMAL}['"]`, ''),
  createPairPattern(START, String.raw`\d{1,3}(?:\.\d{3,}|,\d{4,})°?`, END),
]

const LABELLED_LAT = /\blat(?:itude)?\W{0,3}?(-?\d{1,2}\.\d+)/i
const LABELLED_LON = /\b(?:lng|lon(?:g(?:itude)?)?)\W{0,3}?(-?\d{1,3}\.\d+)/i

/** Replaces the Russian and Georgian words for north, east, latitude and longitude. */
const translateTerms = (text: string): string =>
  text
    .replace(/с\.\s?ш\.?|ჩ\.\s?გ\.?|(?<=°\s?)с(?![а-я])/gi, 'N')
    .replace(/в\.\s?д\.?|ა\.\s?გ\.?|(?<=°\s?)в(?![а-я])/gi, 'E')
    .replace(/широта|განედი/gi, 'lat')
    .replace(/долгота|გრძედი/gi, 'lon')

const normalizeSymbols = (text: string): string =>
  text
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/−/g, '-')
    .replace(/\s+/g, ' ')
    .replace(/ (?=[°'"])/g, '')
    .trim()

/** Returns NaN when the minutes or seconds exceed 60. */
const parseAngleDeg = (angle: string): number => {
  const [degrees, minutes = 0, seconds = 0] = (angle.replace(',', '.').match(/[\d.]+/g) ?? []).map(Number)
  const angleDeg = minutes > 60 || seconds > 60 ? NaN : degrees + minutes / 60 + seconds / 3600
  return angle.startsWith('-') ? -angleDeg : angleDeg
}

/** Returns null for two bare integers, such as the road numbers in "S1 E60". */
const combineHemispheres = (...angles: [hemisphere: string, angle: string][]): LatLon | null => {
  if (angles.every(([, angle]) => /^\d+$/.test(angle))) {
    return null
  }
  const { N, S, E, W } = Object.fromEntries(
    angles.map(([hemisphere, angle]) => [hemisphere.toUpperCase(), parseAngleDeg(angle)]),
  )
  return createCoordinate(N ?? -S, E ?? -W)
}

/** Finds decimal degrees, degrees and minutes, or DMS in `text`. Without hemispheres, the latitude is first. */
export const parseCoordinateText = (text: string): LatLon | null => {
  if (!/\d/.test(text)) {
    return null
  }
  const normalizedText = normalizeSymbols(translateTerms(text))

  const prefixed = HEMISPHERE_FIRST.exec(normalizedText)
  if (prefixed) {
    return combineHemispheres([prefixed[1], prefixed[2]], [prefixed[3], prefixed[4]])
  }
  const suffixed = HEMISPHERE_LAST.exec(normalizedText)
  if (suffixed) {
    return combineHemispheres([suffixed[2], suffixed[1]], [suffixed[4], suffixed[3]])
  }
  const signed = SIGNED_PAIRS.map((pattern) => pattern.exec(normalizedText)).find(Boolean)
  if (signed) {
    return createCoordinate(parseAngleDeg(signed[1]), parseAngleDeg(signed[2]))
  }
  return createCoordinate(
    Number(LABELLED_LAT.exec(normalizedText)?.[1]),
    Number(LABELLED_LON.exec(normalizedText)?.[1]),
  )
}
