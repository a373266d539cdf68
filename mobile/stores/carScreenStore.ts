import { z } from 'zod'
import { createStore, type StoreApi } from 'zustand'
import { DRAG_TIMEOUT_MS, NO_CAMERA_OFFSET, type CameraOffset, type ScreenVector } from '@/adapters/mapView/MapView'
import { createStoredValue } from '@/database/storedValue'
import type { Destination } from '@/domain/destinations/destination'
import type { LatLon } from '@/domain/geo/LatLon'
import { getReliableCourseDeg, type LocationFix } from '@/domain/guidance/LocationFix'
import type { NearbyCategory } from '@/domain/mapSearch/categories'
import type { SearchResult } from '@/domain/mapSearch/MapSearch'
import type { DrivingRoute } from '@/domain/routing/DrivingRoute'
import type { NoRoute } from '@/domain/routing/Router'
import type { StoreDependencies } from '@/runtime/dependencies'

export type StartNotice = 'occupationLine' | 'signs' | 'freeDrive'

export interface TripPlan {
  destination: Destination
  route: DrivingRoute
  acceptedNotices: StartNotice[]
}

export interface FoundPlaces {
  results: SearchResult[]
  /** The position at the time of the search, so that the list does not change with each fix. */
  origin: LatLon | null
}

/** Where the driver is in the car's menus. */
export type CarStep =
  | { name: 'loading' | 'startupFailed' | 'map' | 'destinations' | 'notFound' | 'actionFailed' | 'endTrip' | 'arrived' }
  | ({ name: 'search'; query: string } & FoundPlaces)
  | ({ name: 'nearby'; category: NearbyCategory } & FoundPlaces)
  /** Lasts until the map and a position are available. */
  | { name: 'routing'; destination: Destination }
  | { name: 'noRoute'; noRoute: NoRoute }
  /** `confirming`: the driver has pressed Start, and a notice or a missing subscription blocks the trip. */
  | { name: 'preview' | 'confirming' | 'starting'; plan: TripPlan }

export interface CarScreenState {
  step: CarStep
  /** False while the car is disconnected or shows another app. */
  isVisible: boolean
  isOverview: boolean
  cameraOffset: CameraOffset
  /** Null while the position is not being followed. */
  fix: LocationFix | null
  /** Separate from `hasSeenDriveNotice`, which also records a permission request that only the phone can make. */
  hasSeenSignsNotice: boolean
  setStep(step: CarStep): void
  setVisible(isVisible: boolean): void
  /** Also undoes each zoom and drag. */
  setOverview(isOverview: boolean): void
  zoomMap(zoomDelta: number): void
  dragMap(translation: ScreenVector): void
  /** While the car moves, a fix also returns a map that was dragged more than `DRAG_TIMEOUT_MS` ago. */
  setFix(fix: LocationFix | null): void
  loadSignsNotice(): Promise<void>
  markSignsNoticeSeen(): Promise<void>
}

export type CarScreenStore = StoreApi<CarScreenState>

const ZOOM_DELTA_RANGES = { follow: { min: -8, max: 2 }, overview: { min: -1, max: 8 } }

export const createCarScreenStore = ({ preferenceStorage, tripClock }: StoreDependencies): CarScreenStore => {
  const storedSignsNotice = createStoredValue(preferenceStorage, 'carScreen.hasSeenSignsNotice', z.boolean())
  let movedAtMs = 0

  return createStore((set, get) => ({
    step: { name: 'loading' },
    isVisible: false,
    isOverview: false,
    cameraOffset: NO_CAMERA_OFFSET,
    fix: null,
    hasSeenSignsNotice: false,

    setStep: (step) => set({ step }),
    setVisible: (isVisible) => set({ isVisible }),
    setOverview: (isOverview) => set({ isOverview, cameraOffset: NO_CAMERA_OFFSET }),

    zoomMap: (change) => {
      const { isOverview, cameraOffset } = get()
      const { min, max } = ZOOM_DELTA_RANGES[isOverview ? 'overview' : 'follow']
      movedAtMs = tripClock.getTimeMs()
      set({
        cameraOffset: { ...cameraOffset, zoomDelta: Math.min(max, Math.max(min, cameraOffset.zoomDelta + change)) },
      })
    },

    dragMap: ({ x, y }) => {
      const { zoomDelta, drag } = get().cameraOffset
      const scale = 2 ** zoomDelta
      movedAtMs = tripClock.getTimeMs()
      set({ cameraOffset: { zoomDelta, drag: { x: (drag?.x ?? 0) + x / scale, y: (drag?.y ?? 0) + y / scale } } })
    },

    setFix: (fix) => {
      const { cameraOffset } = get()
      const isMoving = fix !== null && getReliableCourseDeg(fix) !== null
      const isDragExpired = cameraOffset.drag && isMoving && tripClock.getTimeMs() - movedAtMs > DRAG_TIMEOUT_MS
      set({ fix, cameraOffset: isDragExpired ? { ...cameraOffset, drag: null } : cameraOffset })
    },

    loadSignsNotice: async () => set({ hasSeenSignsNotice: (await storedSignsNotice.readValue()) ?? false }),

    markSignsNoticeSeen: () => {
      set({ hasSeenSignsNotice: true })
      return storedSignsNotice.writeValue(true)
    },
  }))
}
