import { parseLatLon } from '../coordinatePairs'
import { createPointLink, selectBestLink } from '../MapLink'
import { parseLocationValue } from '../parseLocationValue'
import type { MapProvider } from './MapProvider'

/** RFC 5870, with Android's `q` parameter and label. Some apps write `geo://`. */
export const geoUri: MapProvider = {
  schemes: ['geo'],
  parseUrl: ({ host, segments, parameters }) => {
    const position = host || (segments[0] ?? '')
    const label = /\((.*)\)/.exec(position)?.[1]
    return selectBestLink(parseLocationValue(parameters.q), createPointLink(parseLatLon(position), label))
  },
}
