import { parseLonLat, parseSeparateLatLon } from '../coordinatePairs'
import { createPointLink, selectBestLink } from '../MapLink'
import { parseLocationValue } from '../parseLocationValue'
import { createOpaqueLink, getSegmentAfter } from '../splitUrl'
import type { MapProvider } from './MapProvider'

const OPAQUE_PATH = /\/(?:-|org|house|geo|profile)\/./
const ORGANIZATION_SLUG = /\/org\/([^/]+)\/\d+/

/** Yandex Maps and Yandex Navigator. Pairs are longitude first, except in `rtext` and the text of a search. */
export const yandex: MapProvider = {
  hostPattern: /^(?:[\w-]+\.)*(?:yandex\.(?:com|(?:com?\.)?[a-z]{2})|ya\.ru)$/,
  schemes: ['yandexmaps', 'yandexnavi'],
  parseUrl: (url) => {
    const { parameters } = url
    const label = parameters.desc ?? ORGANIZATION_SLUG.exec(url.path)?.[1].replace(/_/g, ' ')
    const searchText = parameters.text ?? getSegmentAfter(url, 'search')
    const pin =
      parseLonLat(parameters['whatshere[point]'] ?? parameters['poi[point]'] ?? parameters.pt) ??
      parseSeparateLatLon(parameters.lat, parameters.lon)
    return (
      parseLocationValue(parameters.rtext?.split('~').pop()) ??
      createPointLink(parseSeparateLatLon(parameters.lat_to, parameters.lon_to)) ??
      selectBestLink(createPointLink(pin, label), parseLocationValue(searchText)) ??
      createPointLink(parseLonLat(parameters.ll), label) ??
      (OPAQUE_PATH.test(url.path) || parameters.oid ? createOpaqueLink(url, label) : null)
    )
  },
}
