import type { NearbyCategory } from '@/domain/mapSearch/categories'
import type { SearchOptions } from '@/domain/mapSearch/MapSearch'
import type { Stores } from '@/runtime/createRuntime'

/** CarPlay shows no more rows in a moving car. */
const RESULT_COUNT = 12

const getSearchOptions = ({ carScreen, settings }: Stores): SearchOptions => ({
  origin: carScreen.getState().fix?.location ?? null,
  language: settings.getState().language,
  limit: RESULT_COUNT,
})

/** Does nothing once the driver has left the search. */
export const searchText = async (stores: Stores, query: string): Promise<void> => {
  const search = await stores.mapPack.getState().getSearch()
  const { step, setStep } = stores.carScreen.getState()
  if (step.name === 'search') {
    const options = getSearchOptions(stores)
    const results = query.trim() === '' ? [] : search.searchText(query, options)
    setStep({ name: 'search', query, results, origin: options.origin })
  }
}

export const findNearby = async (stores: Stores, category: NearbyCategory): Promise<void> => {
  const search = await stores.mapPack.getState().getSearch()
  const { origin, ...options } = getSearchOptions(stores)
  const results = origin ? search.findNearest(category, { ...options, origin }) : []
  stores.carScreen.getState().setStep({ name: 'nearby', category, results, origin })
}
