import type { LatLon } from '../geo/LatLon'

export interface PointLink {
  kind: 'point'
  coordinate: LatLon
  label: string | null
}

export interface QueryLink {
  kind: 'query'
  query: string
}

/** A plus code that is relative to `locality`. */
export interface ShortPlusCodeLink {
  kind: 'shortPlusCode'
  code: string
  locality: string
}

/** A short link or a provider's own id. `url` is always an HTTPS address on a known map host. */
export interface OpaqueLink {
  kind: 'opaque'
  url: string
  /** The place's name, when the shared text or the URL has one. */
  fallbackQuery: string | null
}

export type MapLink = PointLink | QueryLink | ShortPlusCodeLink | OpaqueLink

export const createPointLink = (coordinate: LatLon | null, label?: string | null): PointLink | null =>
  coordinate && { kind: 'point', coordinate, label: label?.trim() || null }

export const createQueryLink = (text = ''): QueryLink | null =>
  text.trim() ? { kind: 'query', query: text.trim() } : null

/** Returns the first of `links` that has a position, labelled by the first query; without one, the first link. */
export const selectBestLink = (...links: (MapLink | null)[]): MapLink | null => {
  const queryLink = links.find((link) => link?.kind === 'query')
  const positionLink = links.find((link) => link?.kind === 'point' || link?.kind === 'shortPlusCode')
  if (positionLink?.kind === 'point') {
    return createPointLink(positionLink.coordinate, positionLink.label ?? queryLink?.query)
  }
  return positionLink ?? links.find(Boolean) ?? null
}
