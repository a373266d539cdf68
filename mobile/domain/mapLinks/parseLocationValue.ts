import { parseLatLon } from './coordinatePairs'
import { createPointLink, createQueryLink, type MapLink } from './MapLink'
import { parseCoordinateText } from './parseCoordinateText'
import { parsePlusCodeText } from './plusCodes'

/** `LAT,LON`, `loc:LAT,LON (Label)` or `Label@LAT,LON`. */
const LABELLED_PAIR = /^(?:(.*)@|loc:)?\s*([+-]?[\d.]+\s*,\s*[+-]?[\d.]+)\s*(?:\((.*)\))?$/s

/** Parses a parameter or path segment that holds either a position, latitude first, or a text to search for. */
export const parseLocationValue = (value = ''): MapLink | null => {
  const text = value.trim()
  const match = LABELLED_PAIR.exec(text)
  if (match) {
    return createPointLink(parseLatLon(match[2]), match[1] ?? match[3])
  }
  return (
    createPointLink(parseCoordinateText(text)) ?? parsePlusCodeText(text) ?? createQueryLink(text.replace(/^loc:/, ''))
  )
}
