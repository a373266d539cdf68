import { addSeconds } from 'date-fns/addSeconds'
import type { Destination } from '@/domain/destinations/destination'
import { getRemainingDurationS } from '@/domain/guidance/routeLookup'
import type { DrivingRoute } from '@/domain/routing/DrivingRoute'
import { getPoint } from '@/domain/routing/routeGeometry'
import type { CarEstimate, CarRoute } from '../CarView'
import type { CarInputs } from './carInputs'

/** Estimates the part of `route` from `startM` to `endM`. Android Auto throws for a negative value. */
export const buildEstimate = (
  { travelFormat }: CarInputs,
  route: DrivingRoute,
  startM: number,
  endM: number,
): CarEstimate => ({
  distance: travelFormat.roundDistance(Math.max(0, endM - startM)),
  durationS: Math.max(0, Math.round(getRemainingDurationS(route, startM) - getRemainingDurationS(route, endM))),
})

export const buildRoute = (
  inputs: CarInputs,
  destination: Destination,
  route: DrivingRoute,
  drivenDistanceM = 0,
): CarRoute => {
  const estimate = buildEstimate(inputs, route, drivenDistanceM, route.distanceM)
  return {
    ...estimate,
    origin: { label: inputs.locale.t('map.myLocation'), coordinate: getPoint(route.geometry, 0) },
    destination,
    arrivalTime: inputs.locale.formatDate(addSeconds(inputs.now, estimate.durationS), 'HH:mm'),
  }
}
