import type { MapLink } from '../MapLink'
import type { UrlParts } from '../splitUrl'

export interface MapProvider {
  /** Matches the whole host of the provider's web links. */
  hostPattern?: RegExp
  /** The schemes of the provider's app. */
  schemes: string[]
  /** Prefers the destination to the pin, and the pin to the viewport. Returns null for a URL that names no location. */
  parseUrl: (url: UrlParts) => MapLink | null
}
