import type { MapTemplate } from '@iternio/react-native-auto-play'
import type { CarGuidance } from '../CarView'
import { createChangeDetector } from './createChangeDetector'
import { toAutoManeuver } from './maneuvers'
import { toDestinationPoint, toRouteChoice } from './trips'

export interface GuidancePresenter {
  showGuidance(guidance: CarGuidance | null): void
  /** Ends the car's navigation session. The next call of `showGuidance` starts one if a trip is under way. */
  stopNavigation(): void
}

export const createGuidancePresenter = (mapTemplate: MapTemplate): GuidancePresenter => {
  const shownGuidance = createChangeDetector()
  let sessionTripId: string | null = null

  const stopNavigation = (): void => {
    mapTemplate.stopNavigation()
    shownGuidance.resetValue()
    sessionTripId = null
  }

  return {
    stopNavigation,
    showGuidance: (guidance) => {
      if (!guidance && sessionTripId) {
        stopNavigation()
      }
      if (!guidance || !shownGuidance.hasChanged(guidance)) {
        return
      }
      const { tripId, route, banner } = guidance
      if (tripId !== sessionTripId) {
        mapTemplate.startNavigation({ id: tripId, routeChoice: toRouteChoice(tripId, route) })
        sessionTripId = tripId
      }
      mapTemplate.updateTravelEstimates([toDestinationPoint(route)])
      mapTemplate.updateManeuvers(toAutoManeuver(banner))
    },
  }
}
