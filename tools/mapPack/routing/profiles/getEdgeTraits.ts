import type { EdgeProfile } from '../../../../mobile/domain/routing/graph/EdgeProfiles'
import { Interner } from '../../Interner'
import type { OsmData } from '../../osm/OsmData'
import type { Road } from '../network/extractRoads'
import { getDefaultLimitKmh } from '../tags/speedLimit'
import { findBuiltUpAreas } from './findBuiltUpAreas'
import { getFreeFlowSpeedKmh } from './getFreeFlowSpeedKmh'
import { findCityZone, isOnSeasonalPass } from './knownAreas'

/** The builder's view of an edge before its cost and connectivity are known. */
export interface EdgeTraits extends Omit<EdgeProfile, 'isOpen' | 'costPerM'> {
  isDestinationOnly: boolean
}

/** Returns the traits of each edge. Edges with equal traits share one object. */
export const getEdgeTraits = (osm: OsmData, roads: Road[]): EdgeTraits[] => {
  const isInBuiltUpArea = findBuiltUpAreas(osm, roads)
  const distinctTraits = new Interner<EdgeTraits>((traits) => Object.values(traits).join())

  return roads.flatMap((road) => {
    const { way, midpoint } = road
    const cityZone = findCityZone(midpoint)
    const isBuiltUp = way.roadClass !== 'motorway' && (cityZone !== undefined || isInBuiltUpArea(midpoint))
    const trafficZone = cityZone ?? (isBuiltUp ? 'settlement' : 'rural')
    const isSeasonal = way.isSeasonal || isOnSeasonalPass(midpoint)

    return [way.forward, way.backward].map((direction) => {
      const limitKmh = direction.limitKmh ?? getDefaultLimitKmh(way.roadClass, isBuiltUp)
      const traitsIndex = distinctTraits.intern({
        roadClass: way.roadClass,
        trafficZone,
        limitKmh,
        speedKmh: getFreeFlowSpeedKmh(road, direction.limitKmh, isBuiltUp),
        isOneWay: way.isOneWay,
        isLink: way.isLink,
        isBridge: way.isBridge,
        isTunnel: way.isTunnel,
        isUnpaved: way.isUnpaved,
        isFourWheelDrive: way.isFourWheelDrive,
        isSeasonal,
        isDefaultLimit: direction.limitKmh === null,
        isDestinationOnly: direction.access === 'destination',
      })
      return distinctTraits.values[traitsIndex]
    })
  })
}
