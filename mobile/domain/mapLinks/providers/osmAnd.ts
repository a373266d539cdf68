import { parseLatLon, parseSeparateLatLon, parseZoomLatLon } from '../coordinatePairs'
import { createPointLink } from '../MapLink'
import type { MapProvider } from './MapProvider'

export const osmAnd: MapProvider = {
  hostPattern: /^(?:[\w-]+\.)?osmand\.net$/,
  schemes: ['osmandmaps'],
  parseUrl: ({ parameters: { finish, end, pin, lat, lon, name }, fragment }) =>
    createPointLink(
      parseLatLon(finish ?? end ?? pin) ?? parseSeparateLatLon(lat, lon) ?? parseZoomLatLon(fragment),
      name,
    ),
}
