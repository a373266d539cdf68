import type { LatLon } from '../../geo/LatLon'
import { parseLonLat } from '../coordinatePairs'
import { createPointLink, createQueryLink } from '../MapLink'
import { createOpaqueLink, type UrlParts } from '../splitUrl'
import type { MapProvider } from './MapProvider'

const OPAQUE_PATH = /\/\d{6,}/

const getSegmentAfter = ({ segments }: UrlParts, keyword: string): string | undefined =>
  segments.includes(keyword) ? segments[segments.indexOf(keyword) + 1] : undefined

/** A route that has only its start gives null. */
const findPoint = (url: UrlParts): LatLon | null => {
  if (['points', 'from', 'to'].some((keyword) => url.segments.includes(keyword))) {
    return parseLonLat(getSegmentAfter(url, 'to') ?? getSegmentAfter(url, 'points')?.split('|').pop())
  }
  return url.segments.map((segment) => parseLonLat(segment)).find(Boolean) ?? null
}

/** Every pair is longitude first. */
export const twoGis: MapProvider = {
  hostPattern: /^(?:[\w-]+\.)?2gis\.(?:com|ge|ru|am|az|kz|kg|uz|by|ae|com\.cy)$/,
  schemes: ['dgis'],
  parseUrl: (url) =>
    createPointLink(findPoint(url)) ??
    createQueryLink(getSegmentAfter(url, 'search')) ??
    createPointLink(parseLonLat(url.parameters.m)) ??
    (url.host.startsWith('go.') || OPAQUE_PATH.test(url.path) ? createOpaqueLink(url) : null),
}
