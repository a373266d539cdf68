import { parseLatLon } from '../coordinatePairs'
import { decodeGe0Code } from '../interleavedCodes'
import { createPointLink, createQueryLink } from '../MapLink'
import { decodeUrlComponent, isWebUrl } from '../splitUrl'
import type { MapProvider } from './MapProvider'

/** Organic Maps, CoMaps and MAPS.ME: `CODE/Name`, where an app scheme has the code in place of the host. */
export const organicMaps: MapProvider = {
  hostPattern: /^(?:www\.)?(?:omaps\.app|ge0\.me|comaps\.(?:at|app))$/,
  schemes: ['ge0', 'om', 'cm', 'comaps', 'mapsme', 'mapswithme'],
  parseUrl: (url) => {
    const { dll, daddr, ll, n, query } = url.parameters
    const [code = '', name] = isWebUrl(url) ? url.segments : url.address.split(/[/?#]/).map(decodeUrlComponent)
    return (
      createPointLink(parseLatLon(dll ?? ll), daddr ?? n) ??
      createPointLink(parseLatLon(code) ?? decodeGe0Code(code), name?.replace(/_/g, ' ')) ??
      createQueryLink(query)
    )
  },
}
