import { createPlacesStore, type PlacesStore } from '@/stores/placesStore'
import type { Feature } from '../Feature'

export type DestinationsDependencies = object

export interface DestinationsStores {
  places: PlacesStore
}

export const destinationsFeature: Feature<DestinationsStores> = {
  createStores: (dependencies) => ({ places: createPlacesStore(dependencies) }),

  loadStores: ({ places }) => Promise.all([places.getState().loadPlaces(), places.getState().loadRecentDestinations()]),
}
