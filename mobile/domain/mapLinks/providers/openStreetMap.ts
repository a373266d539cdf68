import { parseSeparateLatLon, parseZoomLatLon } from '../coordinatePairs'
import { decodeOsmShortCode } from '../interleavedCodes'
import { createPointLink, selectBestLink } from '../MapLink'
import { parseLocationValue } from '../parseLocationValue'
import { createOpaqueLink } from '../splitUrl'
import type { MapProvider } from './MapProvider'

const ELEMENT_PATH = /\/(?:node|way|relation)\/\d+/

export const openStreetMap: MapProvider = {
  hostPattern: /^(?:www\.)?(?:openstreetmap|osm)\.org$/,
  schemes: [],
  parseUrl: (url) => {
    const { route, to, mlat, mlon, lat, lon, query } = url.parameters
    const shortCode = url.segments[0] === 'go' ? url.segments[1] : undefined
    const viewport = decodeOsmShortCode(shortCode) ?? parseSeparateLatLon(lat, lon) ?? parseZoomLatLon(url.fragment)
    return (
      parseLocationValue(route?.split(';').pop() ?? to) ??
      selectBestLink(createPointLink(parseSeparateLatLon(mlat, mlon)), parseLocationValue(query)) ??
      createPointLink(viewport) ??
      (ELEMENT_PATH.test(url.path) ? createOpaqueLink(url) : null)
    )
  },
}
