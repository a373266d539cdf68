import type { TravelEstimates, TripConfig, TripPoint } from '@iternio/react-native-auto-play'
import type { CarEstimate, CarRoute } from '../CarView'

const ZERO_ESTIMATE: CarEstimate = { distance: { value: 0, unit: 'meters' }, durationS: 0 }

/** The car works out the arrival time itself, in the phone's time zone. */
export const toTravelEstimates = ({ distance, durationS }: CarEstimate): TravelEstimates => ({
  distanceRemaining: distance,
  timeRemaining: { seconds: durationS, timezone: Intl.DateTimeFormat().resolvedOptions().timeZone },
})

const toTripPoint = ({ label, coordinate }: CarRoute['origin'], estimate: CarEstimate): TripPoint => ({
  name: label,
  latitude: coordinate.lat,
  longitude: coordinate.lon,
  travelEstimates: toTravelEstimates(estimate),
})

export const toDestinationPoint = (route: CarRoute): TripPoint => toTripPoint(route.destination, route)

/** The library expects the origin as the first step. Only a preview shows `note`. */
export const toRouteChoice = (id: string, route: CarRoute, note = ''): TripConfig['routeChoice'] => ({
  id,
  summaryVariants: [route.destination.label],
  additionalInformationVariants: [route.destination.detail ?? route.destination.label],
  selectionSummaryVariants: [note],
  steps: [toTripPoint(route.origin, ZERO_ESTIMATE), toDestinationPoint(route)],
})
