import type { MapLink } from './MapLink'
import { parsePlusCodeText } from './plusCodes'
import { apple } from './providers/apple'
import { geoUri } from './providers/geoUri'
import { google } from './providers/google'
import type { MapProvider } from './providers/MapProvider'
import { openStreetMap } from './providers/openStreetMap'
import { organicMaps } from './providers/organicMaps'
import { osmAnd } from './providers/osmAnd'
import { twoGis } from './providers/twoGis'
import { waze } from './providers/waze'
import { yandex } from './providers/yandex'
import { isWebUrl, splitUrl } from './splitUrl'

const plusCodesSite: MapProvider = {
  hostPattern: /^plus\.codes$/,
  schemes: [],
  parseUrl: ({ segments: [code = ''] }) => parsePlusCodeText(code.includes('+') ? code : code.replace(' ', '+')),
}

/** Facebook, Messenger and Instagram wrap each outgoing link in a redirect page. */
const socialRedirectSite: MapProvider = {
  hostPattern: /^lm?\.(?:facebook|messenger|instagram)\.com$/,
  schemes: [],
  parseUrl: () => null,
}

const PROVIDERS = [
  google,
  apple,
  waze,
  yandex,
  twoGis,
  openStreetMap,
  organicMaps,
  osmAnd,
  geoUri,
  plusCodesSite,
  socialRedirectSite,
]

/** The parameters in which consent, captcha and redirect pages carry the real link. */
const WRAPPER_PARAMETERS = ['link', 'continue', 'retpath', 'url', 'u', 'q']

/** Returns null unless `text` is the URL of a known map provider and names a location. */
export const parseMapUrl = (text: string): MapLink | null => {
  const url = splitUrl(text)
  const provider = PROVIDERS.find(({ hostPattern, schemes }) =>
    isWebUrl(url) ? hostPattern?.test(url.host) : schemes.includes(url.scheme),
  )
  if (!provider) {
    return null
  }
  const wrappedUrl = WRAPPER_PARAMETERS.map((name) => url.parameters[name] ?? '').find((value) =>
    /^https?:\/\//i.test(value),
  )
  return wrappedUrl ? parseMapUrl(wrappedUrl) : provider.parseUrl(url)
}
