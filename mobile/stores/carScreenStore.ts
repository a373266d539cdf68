import { z } from 'zod'
import { createStore, type StoreApi } from 'zustand'
import { createStoredValue } from '@/database/storedValue'
import type { Destination } from '@/domain/destinations/destination'
import type { LocationFix } from '@/domain/guidance/LocationFix'
import type { DrivingRoute } from '@/domain/routing/DrivingRoute'
import type { NoRoute } from '@/domain/routing/Router'
import type { StoreDependencies } from '@/runtime/dependencies'

export type StartNotice = 'occupationLine' | 'signs' | 'freeDrive'

export interface TripPlan {
  destination: Destination
  route: DrivingRoute
  acceptedNotices: StartNotice[]
}

/** Where the driver is in the car's menus. */
export type CarStep =
  | { name: 'loading' | 'startupFailed' | 'map' | 'destinations' | 'notFound' | 'actionFailed' | 'endTrip' | 'arrived' }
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
  /** Null while the position is not being followed. */
  fix: LocationFix | null
  /** Separate from `hasSeenDriveNotice`, which also records a permission request that only the phone can make. */
  hasSeenSignsNotice: boolean
  setStep(step: CarStep): void
  setVisible(isVisible: boolean): void
  setOverview(isOverview: boolean): void
  setFix(fix: LocationFix | null): void
  loadSignsNotice(): Promise<void>
  markSignsNoticeSeen(): Promise<void>
}

export type CarScreenStore = StoreApi<CarScreenState>

export const createCarScreenStore = ({ preferenceStorage }: StoreDependencies): CarScreenStore => {
  const storedSignsNotice = createStoredValue(preferenceStorage, 'carScreen.hasSeenSignsNotice', z.boolean())

  return createStore((set) => ({
    step: { name: 'loading' },
    isVisible: false,
    isOverview: false,
    fix: null,
    hasSeenSignsNotice: false,

    setStep: (step) => set({ step }),
    setVisible: (isVisible) => set({ isVisible }),
    setOverview: (isOverview) => set({ isOverview }),
    setFix: (fix) => set({ fix }),

    loadSignsNotice: async () => set({ hasSeenSignsNotice: (await storedSignsNotice.readValue()) ?? false }),

    markSignsNoticeSeen: () => {
      set({ hasSeenSignsNotice: true })
      return storedSignsNotice.writeValue(true)
    },
  }))
}
