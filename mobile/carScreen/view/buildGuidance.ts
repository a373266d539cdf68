import type { GuidanceState } from '@/domain/guidance/GuidanceState'
import { getTripProgress } from '@/domain/guidance/tripProgress'
import type { Lane, Maneuver } from '@/domain/routing/DrivingRoute'
import { formatInstruction, formatRoadName } from '@/lang/formatManeuver'
import type { CarBanner, CarGuidance, CarManeuver } from '../CarView'
import { buildEstimate, buildRoute } from './buildRoute'
import type { CarInputs } from './carInputs'

const buildBanner = (inputs: CarInputs, guidance: GuidanceState): CarBanner => {
  const { locale, isRerouting } = inputs
  if (guidance.signal === 'lost') {
    return { kind: 'status', icon: 'crosshairs-off', title: locale.t('guidance.lost') }
  }
  if (guidance.status === 'offRoute') {
    return { kind: 'status', icon: 'map-marker-off', title: locale.t('guidance.offRoute') }
  }
  if (isRerouting) {
    return { kind: 'status', icon: 'sync', title: locale.t('carScreen.rerouting') }
  }

  const buildManeuver = (maneuver: Maneuver, endM: number, lanes: Lane[]): CarManeuver => ({
    ...buildEstimate(inputs, guidance.route, guidance.distanceM, endM),
    maneuver,
    instruction: formatInstruction(locale, maneuver),
    roadName: formatRoadName(locale, maneuver),
    lanes,
  })
  const { maneuver, chainedManeuver, maneuverDistanceM, lanes } = getTripProgress(guidance)
  return {
    kind: 'maneuver',
    next: buildManeuver(maneuver, guidance.distanceM + maneuverDistanceM, lanes),
    chained: chainedManeuver && buildManeuver(chainedManeuver, chainedManeuver.distanceM, []),
  }
}

export const buildGuidance = (inputs: CarInputs): CarGuidance | null => {
  const { trip, guidance } = inputs
  if (!trip || !guidance) {
    return null
  }
  return {
    tripId: trip.id,
    route: buildRoute(inputs, trip.destination, guidance.route, guidance.distanceM),
    banner: buildBanner(inputs, guidance),
  }
}
