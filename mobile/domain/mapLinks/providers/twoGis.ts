import type { LatLon } from '../../geo/LatLon'
import { parseLonLat } from '../coordinatePairs'
import { createPointLink } from '../MapLink'
import { parseLocationValue } from '../parseLocationValue'
import { createOpaqueLink, getSegmentAfter, type UrlParts } from '../splitUrl'
import type { MapProvider } from './MapProvider'

const OPAQUE_PATH = /\/\d{6,}/

/** A route that has only its start gives null. */
const findPoint = (url: UrlParts): LatLon | null => {
  if (['points', 'from', 'to'].some((keyword) => url.segments.includes(keyword))) {
    return parseLonLat(getSegmentAfter(url, 'to') ?? getSegmentAfter(url, 'points')?.split('|').pop())
  }
  const searchText = getSegmentAfter(url, 'search')
  const segments = url.segments.filter((segment) => segment !== searchText)
  return segments.map((segment) => parseLonLat(segment)).find(Boolean) ?? null
}

/** Pairs are longitude first, except in the text of a search. */
export const twoGis: MapProvider = {
  hostPattern: /^(?:[\w-]+\.)?2gis\.(?:com|ge|ru|am|az|kz|kg|uz|by|ae|com\.cy)$/,
  schemes: ['dgis'],
  parseUrl: (url) =>
    createPointLink(findPoint(url)) ??
    parseLocationValue(getSegmentAfter(url, 'search')) ??
    createPointLink(parseLonLat(url.parameters.m)) ??
    (url.host.startsWith('go.') || OPAQUE_PATH.test(url.path) ? createOpaqueLink(url) : null),
}
