import type { OpaqueLink } from './MapLink'

export interface UrlParts {
  /** Lower case. `https` when the URL has no scheme. */
  scheme: string
  /** Lower case. Empty for a URL without `//`, such as a `geo:` one. */
  host: string
  /** The non-empty path segments, decoded. */
  segments: string[]
  /** The decoded segments, each after a slash. */
  path: string
  /** Decoded, with lower-case names. Empty values are left out. */
  parameters: Record<string, string | undefined>
  fragment: string
  /** Everything after the scheme and its slashes, as written. */
  address: string
}

const URL_PATTERN = /^(?:([a-z][a-z\d.+-]*):(\/\/)?)?(([^?#]*)(?:\?([^#]*))?(?:#(.*))?)$/is

/** Matches a plus code, whose sign must stay, or else a plus sign that stands for a space. */
const PLUS_SIGN = /\b([2-9CFGHJMPQRVWX]{4}(?:[2-9CFGHJMPQRVWX]{4})?\+[2-9CFGHJMPQRVWX]{2,3})\b|\+/g

const decodeEscapes = (escapes: string): string => {
  try {
    return decodeURIComponent(escapes)
  } catch {
    return escapes
  }
}

/** Malformed percent escapes stay as written. */
export const decodeUrlComponent = (component: string): string =>
  component
    .replace(PLUS_SIGN, (match) => (/[A-Z]/.test(match) ? match : match.replace('+', ' ')))
    .replace(/(?:%[\da-f]{2})+/gi, decodeEscapes)

const parseParameters = (query: string): UrlParts['parameters'] =>
  Object.fromEntries(
    Array.from(query.replace(/&amp;/g, '&').matchAll(/(?:^|&)([^&=]+)=([^&]+)/g), ([, name, value]) => [
      decodeUrlComponent(name).toLowerCase(),
      decodeUrlComponent(value),
    ]),
  )

/** The `URL` class is not used, because it rejects links without a scheme and the hosts of `ge0://` links. */
export const splitUrl = (url: string): UrlParts => {
  const [, scheme, slashes, address = '', location = '', query = '', fragment = ''] = URL_PATTERN.exec(url) ?? []
  const [host, ...rawSegments] = (slashes || !scheme ? location : `/${location}`).split('/')
  const segments = rawSegments.filter(Boolean).map(decodeUrlComponent)
  return {
    scheme: scheme?.toLowerCase() ?? 'https',
    host: host.toLowerCase(),
    segments,
    path: `/${segments.join('/')}`,
    parameters: parseParameters(query),
    fragment: decodeUrlComponent(fragment),
    address,
  }
}

export const getSegmentAfter = ({ segments }: UrlParts, keyword: string): string | undefined =>
  segments.includes(keyword) ? segments[segments.indexOf(keyword) + 1] : undefined

export const isWebUrl = ({ scheme }: UrlParts): boolean => scheme === 'https' || scheme === 'http'

/** Returns null for an app's own scheme, which cannot be requested. */
export const createOpaqueLink = (url: UrlParts, fallbackQuery: string | null = null): OpaqueLink | null =>
  isWebUrl(url) ? { kind: 'opaque', url: `https://${url.address}`, fallbackQuery } : null
