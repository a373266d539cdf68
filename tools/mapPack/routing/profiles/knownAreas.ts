import { getDistanceM } from '../../../../mobile/domain/geo/distance'
import type { LatLon } from '../../../../mobile/domain/geo/LatLon'
import type { TrafficZone } from '../../../../mobile/domain/routing/typicalTraffic'

interface Circle<Name> extends LatLon {
  name: Name
  radiusM: number
}

/** Passes that close in winter, which the data often does not say. Every road inside a circle is seasonal. */
const SEASONAL_PASSES: Circle<string>[] = [
  { name: 'Abano', lat: 42.278, lon: 45.5085, radiusM: 6000 },
  { name: 'Datvisjvari', lat: 42.5223, lon: 45.0564, radiusM: 3000 },
  { name: 'Goderdzi', lat: 41.6326, lon: 42.5103, radiusM: 1200 },
  // Summer roads cross the same ridge, and must not become a way around the pass.
  { name: 'Goderdzi, northern ridge', lat: 41.68, lon: 42.51, radiusM: 3000 },
  { name: 'Goderdzi, southern ridge', lat: 41.585, lon: 42.52, radiusM: 3500 },
  { name: 'Zagari', lat: 42.9155, lon: 43.1023, radiusM: 5000 },
  { name: 'Zekari', lat: 41.8276, lon: 42.8618, radiusM: 4000 },
]

const CITIES: Circle<TrafficZone>[] = [
  { name: 'tbilisi', lat: 41.73, lon: 44.81, radiusM: 11_000 },
  { name: 'batumi', lat: 41.635, lon: 41.635, radiusM: 5000 },
  { name: 'kutaisi', lat: 42.26, lon: 42.68, radiusM: 5000 },
  { name: 'rustavi', lat: 41.55, lon: 45.0, radiusM: 4500 },
]

const findCircle = <Name>(circles: Circle<Name>[], point: LatLon): Circle<Name> | undefined =>
  circles.find((circle) => getDistanceM(circle, point) <= circle.radiusM)

export const isOnSeasonalPass = (point: LatLon): boolean => findCircle(SEASONAL_PASSES, point) !== undefined

export const findCityZone = (point: LatLon): TrafficZone | undefined => findCircle(CITIES, point)?.name
