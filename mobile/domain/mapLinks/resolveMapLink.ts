import type { LatLon } from '../geo/LatLon'
import { createPointLink, type MapLink, type OpaqueLink, type ShortPlusCodeLink } from './MapLink'
import { parseMapUrl } from './parseMapUrl'
import { resolveShortPlusCode } from './plusCodes'
import { splitUrl } from './splitUrl'

const MAX_REDIRECT_COUNT = 5

export interface LinkResolvers {
  /** Resolves to the `Location` header of the answer to `url`, or to null when there is none. */
  readRedirect: (url: string) => Promise<string | null>
  /** Resolves to the centre of the named settlement, or to null when there is none. */
  findLocality: (name: string) => Promise<LatLon | null>
}

/** An opaque link here is one that could not be expanded. */
export type ResolvedLink = Exclude<MapLink, ShortPlusCodeLink>

export const getSearchText = (link: ResolvedLink): string | null => {
  if (link.kind === 'point') {
    return null
  }
  return link.kind === 'query' ? link.query : link.fallbackQuery
}

/** Follows redirects while they stay on known map hosts, and stops at the first URL that names a location. */
const expandOpaqueLink = async (link: OpaqueLink, readRedirect: LinkResolvers['readRedirect']): Promise<MapLink> => {
  let target: MapLink | null = link
  for (let redirectCount = 0; target?.kind === 'opaque' && redirectCount < MAX_REDIRECT_COUNT; redirectCount++) {
    const location: string | null = await readRedirect(target.url)
    const origin: string = `https://${splitUrl(target.url).host}`
    target = location ? parseMapUrl(location.replace(/^\/\//, 'https://').replace(/^\//, `${origin}/`)) : null
  }
  if (!target || target.kind === 'opaque') {
    return { ...link, fallbackQuery: link.fallbackQuery ?? target?.fallbackQuery ?? null }
  }
  return target.kind === 'point' ? { ...target, label: link.fallbackQuery ?? target.label } : target
}

/** Completes a link that needs the network or the search index. */
export const resolveMapLink = async (link: MapLink, resolvers: LinkResolvers): Promise<ResolvedLink> => {
  const target = link.kind === 'opaque' ? await expandOpaqueLink(link, resolvers.readRedirect) : link
  if (target.kind !== 'shortPlusCode') {
    return target
  }
  const reference = await resolvers.findLocality(target.locality)
  const coordinate = reference && resolveShortPlusCode(target.code, reference)
  return createPointLink(coordinate) ?? { kind: 'query', query: `${target.code} ${target.locality}`.trim() }
}
