import type { LatLon } from '@/domain/geo/LatLon'
import { parseSharedText } from '@/domain/mapLinks/parseSharedText'
import { resolveMapLink, type ResolvedLink } from '@/domain/mapLinks/resolveMapLink'
import { isSettlement } from '@/domain/mapSearch/categories'
import type { Runtime } from '@/runtime/createRuntime'
import { logError } from '@/utils/logError'

const LOCALITY_SEARCH_OPTIONS = { origin: null, language: 'en', limit: 1 } as const

/** Never rejects: a link that the network or the map cannot complete stays opaque or becomes a query. */
export const resolveSharedText = ({ dependencies, stores }: Runtime, text: string): Promise<ResolvedLink> => {
  const readRedirect = async (url: string): Promise<string | null> => {
    try {
      return dependencies.connectivity.isOnline() ? await dependencies.fetchRedirect(url) : null
    } catch (error) {
      logError('Expanding a short link', error)
      return null
    }
  }

  // `name` can be a whole address, such as "Kostava St, Tbilisi, Georgia".
  const findLocality = async (name: string): Promise<LatLon | null> => {
    const { getSearch, reportFailure } = stores.mapPack.getState()
    try {
      const search = await getSearch()
      const results = name.split(',').flatMap((part) => search.searchText(part, LOCALITY_SEARCH_OPTIONS))
      return results.find(({ category }) => isSettlement(category))?.coordinate ?? null
    } catch (error) {
      reportFailure(error)
      return null
    }
  }

  return resolveMapLink(parseSharedText(text), { readRedirect, findLocality })
}
