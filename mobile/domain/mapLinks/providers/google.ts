import type { LatLon } from '../../geo/LatLon'
import { parseLatLon, parseSeparateLatLon } from '../coordinatePairs'
import { createPointLink, selectBestLink, type MapLink } from '../MapLink'
import { parseLocationValue } from '../parseLocationValue'
import { createOpaqueLink, type UrlParts } from '../splitUrl'
import type { MapProvider } from './MapProvider'

const SHORT_LINK = /^(?:maps\.app\.goo\.gl|(?:app\.)?goo\.gl\/maps|g\.co\/kgs|g\.page|share\.google)\/[^?]/i
const ID_PARAMETERS = ['cid', 'ftid', 'query_place_id', 'destination_place_id']

const getData = ({ segments, parameters }: UrlParts): string =>
  segments.find((segment) => segment.startsWith('data=')) ?? parameters.data ?? ''

/** The segments between `keyword` and the viewport or the data. */
const getPathValues = ({ segments }: UrlParts, keyword: string): string[] =>
  segments.includes(keyword)
    ? segments.slice(segments.indexOf(keyword) + 1).filter((segment) => !/^(?:@|\w+=)/.test(segment))
    : []

/** An earlier pin belongs to the search from which the place was opened. */
const findPin = (data: string): LatLon | null => {
  const match = Array.from(data.matchAll(/!3d(-?[\d.]+)!4d(-?[\d.]+)/g)).pop()
  return match ? parseSeparateLatLon(match[1], match[2]) : null
}

/** A waypoint is `!1dLON!2dLAT`. A later `!1m` starts another waypoint, so the destination has no position. */
const findLastWaypoint = (data: string): LatLon | null => {
  const match = /!2m2!1d(-?[\d.]+)!2d(-?[\d.]+)(?!.*!1m\d)/.exec(data)
  return match ? parseSeparateLatLon(match[2], match[1]) : findPin(data.slice(data.lastIndexOf('!1m') + 1))
}

const parseDestination = (url: UrlParts): MapLink | null => {
  const { destination, daddr } = url.parameters
  const waypoint = getPathValues(url, 'dir')
    .pop()
    ?.replace(/^'(.*)'$/, '$1')
  return selectBestLink(
    parseLocationValue(destination ?? daddr?.split(' to:').pop() ?? waypoint),
    createPointLink(url.segments.includes('dir') ? findLastWaypoint(getData(url)) : null),
  )
}

/** The centre of an embedded map is `!2dLON!3dLAT`. */
const findEmbedCenter = (data = ''): LatLon | null => {
  const match = /!2d(-?[\d.]+)!3d(-?[\d.]+)/.exec(data)
  return match && parseSeparateLatLon(match[2], match[1])
}

const findViewport = ({ segments, parameters }: UrlParts): LatLon | null =>
  parseLatLon(segments.find((segment) => segment.startsWith('@'))?.slice(1)) ??
  parseLatLon(parameters.ll ?? parameters.center ?? parameters.viewpoint) ??
  findEmbedCenter(parameters.pb)

const hasOpaqueId = (url: UrlParts): boolean =>
  SHORT_LINK.test(url.address) ||
  ID_PARAMETERS.some((name) => url.parameters[name]) ||
  /place_id(?::|%3A)|!1s0x/i.test(url.address)

const parsePlace = (url: UrlParts): MapLink | null => {
  const { q, query, ll } = url.parameters
  const [placeName] = getPathValues(url, 'place')
  const searchText = (q ?? query ?? getPathValues(url, 'search')[0])?.replace(/^place_id:.*/, '')
  // The viewport of a search is where to search from, and not the result.
  const isViewportUsable = !searchText || Boolean(ll)
  return selectBestLink(
    createPointLink(findPin(getData(url))),
    parseLocationValue(placeName ?? searchText),
    createPointLink(isViewportUsable ? findViewport(url) : null),
  )
}

/** The feature id (`0x…:0x…`) is never decoded: read as an S2 cell, it can be kilometres from the place. */
export const google: MapProvider = {
  hostPattern: /^(?:[\w-]+\.)*(?:google\.(?:com|(?:com?\.)?[a-z]{2})|goo\.gl|g\.co|g\.page|share\.google)$/,
  schemes: ['google.navigation', 'comgooglemaps', 'comgooglemapsurl'],
  parseUrl: (url) => parseDestination(url) ?? parsePlace(url) ?? (hasOpaqueId(url) ? createOpaqueLink(url) : null),
}
