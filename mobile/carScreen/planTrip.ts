import type { Unsubscribe } from '@/adapters/Unsubscribe'
import type { Destination } from '@/domain/destinations/destination'
import type { LatLon } from '@/domain/geo/LatLon'
import { getReliableCourseDeg, type LocationFix } from '@/domain/guidance/LocationFix'
import { parseCoordinateText } from '@/domain/mapLinks/parseCoordinateText'
import { toPointDestination, toResultDestination } from '@/lang/formatDestination'
import { LOCALES } from '@/lang/locale'
import type { Runtime } from '@/runtime/createRuntime'
import type { CarStep, StartNotice } from '@/stores/carScreenStore'
import { startTrip } from '@/stores/workflows/trip/startTrip'
import { runInBackground } from '@/utils/logError'
import { readCarInputs } from './view/carInputs'
import { findStartBlocker } from './view/findStartBlocker'

/** With a `coordinate`, `query` is its label. Without one, `query` is a pair of coordinates or a search text. */
export const findDestination = async (
  { stores }: Runtime,
  coordinate: LatLon | null,
  query: string,
): Promise<Destination | null> => {
  const { language } = stores.settings.getState()
  const search = await stores.mapPack.getState().getSearch()
  const point = coordinate ?? parseCoordinateText(query)
  if (point) {
    const label = coordinate && query ? query : null
    return toPointDestination(LOCALES[language], point, search.describeCoordinate(point, language), label)
  }
  const origin = stores.carScreen.getState().fix?.location ?? null
  const result = search.searchText(query, { origin, language, limit: 1 }).at(0)
  return result ? toResultDestination(LOCALES[language], result) : null
}

const findRouteStep = async (
  { dependencies, stores }: Runtime,
  fix: LocationFix,
  destination: Destination,
): Promise<CarStep> => {
  const { getRouter, reportFailure } = stores.mapPack.getState()
  try {
    const result = (await getRouter()).findRoute({
      origin: fix.location,
      destination: destination.coordinate,
      departureTimeMs: dependencies.clock.getNow().getTime(),
      headingDeg: getReliableCourseDeg(fix) ?? undefined,
    })
    return result.status === 'found'
      ? { name: 'preview', plan: { destination, route: result.route, acceptedNotices: [] } }
      : { name: 'noRoute', noRoute: result }
  } catch (error) {
    reportFailure(error)
    return { name: 'actionFailed' }
  }
}

/** Completes the step `routing` at once, or with the first fix that arrives while the map is ready. */
export const routeSelectedDestinations = (runtime: Runtime): Unsubscribe => {
  const { carScreen, mapPack } = runtime.stores
  return carScreen.subscribe(({ step, fix, setStep, setOverview }) => {
    if (step.name !== 'routing' || !fix || mapPack.getState().status !== 'ready') {
      return
    }
    void findRouteStep(runtime, fix, step.destination).then((nextStep) => {
      if (carScreen.getState().step === step) {
        setStep(nextStep)
        setOverview(false)
      }
    })
  })
}

/** Starts the previewed trip, or shows the next thing that blocks it. */
export const startPlannedTrip = async (runtime: Runtime, acceptedNotice?: StartNotice): Promise<void> => {
  const { carScreen, locationPermission, places } = runtime.stores
  const { step, setStep, markSignsNoticeSeen } = carScreen.getState()
  if (step.name !== 'preview' && step.name !== 'confirming') {
    return
  }
  const plan = { ...step.plan, acceptedNotices: step.plan.acceptedNotices.concat(acceptedNotice ?? []) }
  if (findStartBlocker(readCarInputs(runtime), plan)) {
    setStep({ name: 'confirming', plan })
    return
  }

  setStep({ name: 'starting', plan })
  if ((await startTrip(runtime, plan.destination, plan.route)) === 'started') {
    runInBackground('Recording the safety notice', markSignsNoticeSeen())
    runInBackground('Saving a recent destination', places.getState().addRecentDestination(plan.destination))
  } else {
    await locationPermission.getState().refreshStatus()
    setStep({ name: 'routing', destination: plan.destination })
  }
}
