import { createStore, type StoreApi } from 'zustand'
import * as TripRepository from '@/database/TripRepository'
import type { Destination } from '@/domain/destinations/destination'
import { advanceGuidance, createGuidance } from '@/domain/guidance/guidanceMachine'
import type { GuidanceEvent, GuidanceState, GuidanceStep } from '@/domain/guidance/GuidanceState'
import type { LocationFix } from '@/domain/guidance/LocationFix'
import { applyReroute } from '@/domain/guidance/rerouting'
import type { Arrival, Trip } from '@/domain/guidance/trip'
import type { DrivingRoute } from '@/domain/routing/DrivingRoute'
import { getPointAtDistance } from '@/domain/routing/routeGeometry'
import { createStatusPrompt, type Prompt } from '@/domain/voice/Prompt'
import type { StoreDependencies } from '@/runtime/dependencies'
import { logError, runInBackground } from '@/utils/logError'

const POSITION_SAVE_INTERVAL_M = 250
/** Longer than any route in Georgia takes, with stops. */
const MAX_RESUME_AGE_MS = 24 * 3_600_000

/** `trip` and `guidance` are set while a trip is under way. The workflows in `workflows/trip/` act on the rest. */
export interface TripState {
  trip: Trip | null
  guidance: GuidanceState | null
  /** The effects of the latest step of guidance. */
  prompts: Prompt[]
  rerouteFrom: GuidanceStep['rerouteFrom']
  /** The trip that has just been completed, until it is dismissed. */
  arrival: Arrival | null
  /** True when guidance stops as soon as the screen locks. */
  isForegroundOnly: boolean
  /** Resumes the trip that was under way when the app was killed, unless it started more than a day ago. */
  loadTrip(): Promise<void>
  /** Checks nothing, and guides even if the trip cannot be stored. Screens call the `startTrip` workflow. */
  createTrip(destination: Destination, route: DrivingRoute): void
  handleFix(fix: LocationFix): void
  handleClockTick(): void
  /** Answers `rerouteFrom`; null keeps the old route. */
  handleReroute(route: DrivingRoute | null): void
  setForegroundOnly(isForegroundOnly: boolean): void
  endTrip(): Promise<void>
  dismissArrival(): void
}

export type TripStore = StoreApi<TripState>

const NO_TRIP = {
  trip: null,
  guidance: null,
  prompts: [],
  rerouteFrom: undefined,
  arrival: null,
  isForegroundOnly: false,
}

const summarizeTrip = ({ destination, startedAt }: Trip, { route, odometerM, timeMs }: GuidanceState): Arrival => ({
  destination,
  location: getPointAtDistance(route.geometry, route.distanceM),
  distanceM: odometerM,
  durationS: (timeMs - Date.parse(startedAt)) / 1000,
})

export const createTripStore = ({ database, tripClock, createId }: StoreDependencies): TripStore =>
  createStore((set, get) => {
    const saveChanges = async ({ id }: Trip, previous: GuidanceState, state: GuidanceState): Promise<void> => {
      const getSaveIndex = ({ odometerM }: GuidanceState): number => Math.floor(odometerM / POSITION_SAVE_INTERVAL_M)
      if (state.status === 'arrived') {
        await TripRepository.closeTrip(database, id, state, true)
      } else if (state.route !== previous.route) {
        await TripRepository.saveRoute(database, id, state.route, state)
      } else if (getSaveIndex(state) !== getSaveIndex(previous)) {
        await TripRepository.savePosition(database, id, state)
      }
    }

    const runStep = (getStep: (guidance: GuidanceState) => GuidanceStep): void => {
      const { trip, guidance } = get()
      if (!trip || !guidance) {
        return
      }
      const { state, prompts, rerouteFrom } = getStep(guidance)
      if (state.status === 'arrived') {
        set({ ...NO_TRIP, prompts, arrival: summarizeTrip(trip, state) })
      } else {
        set({ guidance: state, prompts, rerouteFrom })
      }
      runInBackground('Saving the trip', saveChanges(trip, guidance, state))
    }

    const handleEvent = (event: GuidanceEvent): void => runStep((guidance) => advanceGuidance(guidance, event))

    return {
      ...NO_TRIP,

      loadTrip: async () => {
        const stored = await TripRepository.findActiveTrip(database)
        const timeMs = tripClock.getTimeMs()
        if (stored && timeMs - Date.parse(stored.trip.startedAt) <= MAX_RESUME_AGE_MS) {
          set({ trip: stored.trip, guidance: createGuidance(stored.route, timeMs, stored.position) })
        }
      },

      createTrip: (destination, route) => {
        const timeMs = tripClock.getTimeMs()
        const trip = { id: createId(), startedAt: new Date(timeMs).toISOString(), destination }
        runInBackground('Saving the trip', TripRepository.insertActiveTrip(database, trip, route))
        set({ ...NO_TRIP, trip, guidance: createGuidance(route, timeMs), prompts: [createStatusPrompt('depart', 0)] })
      },

      handleFix: (fix) => handleEvent({ type: 'location', fix, timeMs: tripClock.getTimeMs() }),

      handleClockTick: () => handleEvent({ type: 'clockTick', timeMs: tripClock.getTimeMs() }),

      handleReroute: (route) => runStep((guidance) => applyReroute(guidance, route)),

      setForegroundOnly: (isForegroundOnly) => set({ isForegroundOnly }),

      endTrip: async () => {
        const { trip, guidance } = get()
        if (trip && guidance) {
          set(NO_TRIP)
          await TripRepository.closeTrip(database, trip.id, guidance, false).catch((error) =>
            logError('Saving the trip', error),
          )
        }
      },

      dismissArrival: () => set({ arrival: null }),
    }
  })
