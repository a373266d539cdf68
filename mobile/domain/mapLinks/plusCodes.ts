import { decode, expand } from 'pluscodes'
import type { LatLon } from '../geo/LatLon'
import { createCoordinate } from './coordinatePairs'
import { createPointLink, type PointLink, type ShortPlusCodeLink } from './MapLink'

const DIGIT = '[2-9CFGHJMPQRVWX]'
const PLUS_CODE = new RegExp(String.raw`(?<![\w+])((?:${DIGIT}{2}){2,4})\+${DIGIT}{2,7}(?![\w+])`, 'i')
const FULL_PREFIX_LENGTH = 8

const decodePlusCode = (code: string): LatLon | null => {
  const center = decode(code)
  return center && createCoordinate(center.latitude, center.longitude)
}

/** The rest of `text` is the label of a full code, and the locality of a short one. */
export const parsePlusCodeText = (text: string): PointLink | ShortPlusCodeLink | null => {
  const match = PLUS_CODE.exec(text)
  if (!match) {
    return null
  }
  const code = match[0].toUpperCase()
  const remainder = text.replace(match[0], '').replace(/^[\s,]+|[\s,]+$/g, '')
  return match[1].length === FULL_PREFIX_LENGTH
    ? createPointLink(decodePlusCode(code), remainder)
    : { kind: 'shortPlusCode', code, locality: remainder }
}

/** Returns the point of `code` that is nearest to `reference`. */
export const resolveShortPlusCode = (code: string, reference: LatLon): LatLon | null => {
  // `expand` accepts exactly two digits after the plus sign.
  const refinementIndex = code.indexOf('+') + 3
  const fullCode = expand(code.slice(0, refinementIndex), { latitude: reference.lat, longitude: reference.lon })
  return fullCode ? decodePlusCode(fullCode + code.slice(refinementIndex)) : null
}
