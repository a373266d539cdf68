import type { ShareTarget } from '@/adapters/links/ShareTarget'
import { createPlacesStore, type PlacesStore } from '@/stores/placesStore'
import type { Feature } from '../Feature'

export interface DestinationsDependencies {
  shareTarget: ShareTarget
  /** Resolves to the `Location` header of the answer to `url`, or to null when there is none. */
  fetchRedirect: (url: string) => Promise<string | null>
}

export interface DestinationsStores {
  places: PlacesStore
}

export const destinationsFeature: Feature<DestinationsStores> = {
  createStores: (dependencies) => ({ places: createPlacesStore(dependencies) }),

  loadStores: ({ places }) => Promise.all([places.getState().loadPlaces(), places.getState().loadRecentDestinations()]),
}
