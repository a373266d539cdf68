import { z } from 'zod'
import { createStore, type StoreApi } from 'zustand'
import * as PlaceRepository from '@/database/PlaceRepository'
import { createStoredValue } from '@/database/storedValue'
import { destinationSchema, prependRecentDestination, type Destination } from '@/domain/destinations/destination'
import type { Place, PlaceDetails } from '@/domain/destinations/place'
import type { StoreDependencies } from '@/runtime/dependencies'

export interface PlacesState {
  /** Home and work are first. `toPlaceDestination` gives a place its label in the app language. */
  places: Place[]
  /** The newest is first. */
  recentDestinations: Destination[]
  loadPlaces(): Promise<void>
  /** Adds a place, or replaces the one with `id`. */
  savePlace(details: PlaceDetails, id?: string): Promise<void>
  deletePlace(id: string): Promise<void>
  loadRecentDestinations(): Promise<void>
  addRecentDestination(destination: Destination): Promise<void>
  clearRecentDestinations(): Promise<void>
}

export type PlacesStore = StoreApi<PlacesState>

export const createPlacesStore = ({ database, preferenceStorage, createId }: StoreDependencies): PlacesStore => {
  const storedRecents = createStoredValue(preferenceStorage, 'recentDestinations', z.array(destinationSchema))

  return createStore((set, get) => {
    const setRecentDestinations = (recentDestinations: Destination[]): Promise<void> => {
      set({ recentDestinations })
      return storedRecents.writeValue(recentDestinations)
    }

    return {
      places: [],
      recentDestinations: [],

      loadPlaces: async () => set({ places: await PlaceRepository.listPlaces(database) }),

      savePlace: async (details, id = createId()) => {
        await PlaceRepository.savePlace(database, { ...details, id })
        await get().loadPlaces()
      },

      deletePlace: async (id) => {
        await PlaceRepository.deletePlace(database, id)
        await get().loadPlaces()
      },

      loadRecentDestinations: async () => set({ recentDestinations: (await storedRecents.readValue()) ?? [] }),

      addRecentDestination: (destination) =>
        setRecentDestinations(prependRecentDestination(get().recentDestinations, destination)),

      clearRecentDestinations: () => setRecentDestinations([]),
    }
  })
}
