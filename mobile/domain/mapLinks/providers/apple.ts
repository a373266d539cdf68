import { parseLatLon } from '../coordinatePairs'
import { createPointLink, selectBestLink } from '../MapLink'
import { parseLocationValue } from '../parseLocationValue'
import { createOpaqueLink } from '../splitUrl'
import type { MapProvider } from './MapProvider'

export const apple: MapProvider = {
  hostPattern: /^(?:[\w-]+\.)?maps\.apple(?:\.com)?$/,
  schemes: ['maps'],
  parseUrl: (url) => {
    const { daddr, destination, coordinate, ll, name, q, query, address, center, sll, auid } = url.parameters
    const hasOpaqueId = url.segments[0] === 'p' || auid || url.parameters['place-id']
    return (
      parseLocationValue(daddr ?? destination) ??
      selectBestLink(
        createPointLink(parseLatLon(coordinate ?? ll)),
        parseLocationValue(name ?? q ?? query),
        parseLocationValue(address),
      ) ??
      createPointLink(parseLatLon(center ?? sll)) ??
      (hasOpaqueId ? createOpaqueLink(url) : null)
    )
  },
}
