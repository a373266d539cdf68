import type { CameraOffset } from '@/adapters/mapView/MapView'
import type { Unsubscribe } from '@/adapters/Unsubscribe'
import type { PermissionStatus } from '@/adapters/permissions/Permission'
import type { AccessContext } from '@/domain/entitlement/access'
import { createTravelFormat, type TravelFormat } from '@/lang/formatTravel'
import { LOCALES, type Locale } from '@/lang/locale'
import type { Runtime, Stores } from '@/runtime/createRuntime'
import type { CarStep } from '@/stores/carScreenStore'
import type { MapPackStatus } from '@/stores/mapPack/installationSlice'
import type { PlacesState } from '@/stores/placesStore'
import type { TripState } from '@/stores/tripStore'

/** Everything that the car's view depends on. */
export interface CarInputs
  extends Pick<TripState, 'trip' | 'guidance' | 'arrival'>, Pick<PlacesState, 'places' | 'recentDestinations'> {
  locale: Locale
  travelFormat: TravelFormat
  now: Date
  step: CarStep
  accessContext: AccessContext
  mapStatus: MapPackStatus
  locationPermission: PermissionStatus | null
  hasPosition: boolean
  hasSeenSignsNotice: boolean
  isMuted: boolean
  isOverview: boolean
  cameraOffset: CameraOffset
  isRerouting: boolean
}

const INPUT_STORE_NAMES = [
  'carScreen',
  'entitlement',
  'guidanceSettings',
  'locationPermission',
  'mapPack',
  'places',
  'settings',
  'trip',
] as const

export const subscribeToCarInputs = (stores: Stores, listener: () => void): Unsubscribe[] =>
  INPUT_STORE_NAMES.map((name) => stores[name].subscribe(listener))

export const readCarInputs = ({ dependencies, stores }: Runtime): CarInputs => {
  const { step, fix, isOverview, cameraOffset, hasSeenSignsNotice } = stores.carScreen.getState()
  const { isMuted, hasSeenDriveNotice } = stores.guidanceSettings.getState()
  const { places, recentDestinations } = stores.places.getState()
  const { language, distanceUnit } = stores.settings.getState()
  const { trip, guidance, arrival, rerouteFrom } = stores.trip.getState()

  return {
    locale: LOCALES[language],
    travelFormat: createTravelFormat(LOCALES[language], distanceUnit),
    now: dependencies.clock.getNow(),
    step,
    trip,
    guidance,
    arrival,
    places,
    recentDestinations,
    accessContext: stores.entitlement.getState(),
    mapStatus: stores.mapPack.getState().status,
    locationPermission: stores.locationPermission.getState().status,
    hasPosition: fix !== null,
    hasSeenSignsNotice: hasSeenSignsNotice || hasSeenDriveNotice,
    isMuted,
    isOverview,
    cameraOffset,
    isRerouting: rerouteFrom !== undefined,
  }
}
