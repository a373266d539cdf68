import type { DrivingRoute } from '@/domain/routing/DrivingRoute'
import type { RouteRequest } from '@/domain/routing/Router'
import type { Runtime } from '@/runtime/createRuntime'
import { runInBackground } from '@/utils/logError'

/** Answers each request of guidance for a new route. */
export const rerouteTrips = ({ dependencies, stores }: Runtime): void => {
  const findRoute = async (request: RouteRequest): Promise<DrivingRoute | null> => {
    try {
      const result = (await stores.mapPack.getState().getRouter()).findRoute(request)
      return result.status === 'found' ? result.route : null
    } catch (error) {
      stores.mapPack.getState().reportFailure(error)
      return null
    }
  }

  stores.trip.subscribe(({ trip, rerouteFrom, handleReroute }, previous) => {
    if (!trip || !rerouteFrom || rerouteFrom === previous.rerouteFrom) {
      return
    }
    const reroute = async (): Promise<void> => {
      const departureTimeMs = dependencies.clock.getNow().getTime()
      const route = await findRoute({ ...rerouteFrom, destination: trip.destination.coordinate, departureTimeMs })
      if (stores.trip.getState().trip === trip) {
        handleReroute(route)
      }
    }
    runInBackground('Rerouting', reroute())
  })
}
