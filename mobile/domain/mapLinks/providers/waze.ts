import { parseLatLon, parseSeparateLatLon } from '../coordinatePairs'
import { decodeGeohash } from '../interleavedCodes'
import { createPointLink, selectBestLink } from '../MapLink'
import { parseLocationValue } from '../parseLocationValue'
import { createOpaqueLink } from '../splitUrl'
import type { MapProvider } from './MapProvider'

/** Venues, and the tokens of shared drives and meetings. */
const ID_PARAMETERS = ['venue_id', 'preview_venue_id', 'place', 'to', 'sd', 'token']

export const waze: MapProvider = {
  hostPattern: /^(?:[\w-]+\.)?waze\.com$/,
  schemes: ['waze'],
  parseUrl: (url) => {
    const { to, ll, latlng, lat, lon, h, q } = url.parameters
    const coordinate =
      parseLatLon(to?.replace(/^ll\./, '')) ??
      parseLatLon(ll ?? latlng) ??
      parseSeparateLatLon(lat, lon) ??
      decodeGeohash(/\/ul\/h(\w+)/.exec(url.path)?.[1] ?? h)
    const hasOpaqueId = ID_PARAMETERS.some((name) => url.parameters[name]) || /share_drive|meeting/.test(url.address)
    return (
      selectBestLink(createPointLink(coordinate), parseLocationValue(q)) ?? (hasOpaqueId ? createOpaqueLink(url) : null)
    )
  },
}
