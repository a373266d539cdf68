import type { RoadClass } from '../../../../mobile/domain/routing/roadClass'

/** Georgia's limits for cars where no sign says otherwise, by the names that `maxspeed=GE:...` uses. */
const DEFAULT_LIMITS_KMH = { motorway: 110, rural: 90, urban: 60, living_street: 20 }

const KMH_PER_MPH = 1.609344
const MAX_LIMIT_KMH = 150

/** Returns null for a value that states no plausible limit. Of several values, the first counts. */
export const parseSpeedLimitKmh = (value: string | undefined): number | null => {
  if (value === undefined) {
    return null
  }
  const zoneLimit = Object.entries(DEFAULT_LIMITS_KMH).find(([zone]) => value === `GE:${zone}`)
  const limitKmh = zoneLimit?.[1] ?? Math.round(Number.parseFloat(value) * (value.includes('mph') ? KMH_PER_MPH : 1))
  return limitKmh > 0 && limitKmh <= MAX_LIMIT_KMH ? limitKmh : null
}

export const getDefaultLimitKmh = (roadClass: RoadClass, isBuiltUp: boolean): number => {
  if (roadClass === 'motorway') {
    return DEFAULT_LIMITS_KMH.motorway
  }
  if (roadClass === 'livingStreet') {
    return DEFAULT_LIMITS_KMH.living_street
  }
  const isUrban = isBuiltUp || roadClass === 'residential' || roadClass === 'service'
  return isUrban ? DEFAULT_LIMITS_KMH.urban : DEFAULT_LIMITS_KMH.rural
}
