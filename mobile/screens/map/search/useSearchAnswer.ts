import { useCallback } from 'react'
import { useRuntime } from '@/context/RuntimeContext'
import type { LatLon } from '@/domain/geo/LatLon'
import { getSearchText, type ResolvedLink } from '@/domain/mapLinks/resolveMapLink'
import type { SearchResult } from '@/domain/mapSearch/MapSearch'
import { useIsOnline } from '@/hooks/useIsOnline'
import { useLocale } from '@/hooks/useLocale'
import type { MapPackState } from '@/stores/mapPack/mapPackStore'
import type { FailureStatus } from '@/stores/requestStatus'
import { resolveSharedText } from '@/stores/workflows/resolveSharedText'
import { useMapPackQuery, type QueryState } from '../useMapPackQuery'

const RESULT_COUNT = 15

interface SearchAnswer {
  /** What the text is: pasted coordinates or a link, or a plain query. */
  link: ResolvedLink | null
  linkFailure: FailureStatus | null
  results: QueryState<SearchResult[] | null>
}

/** A pasted short link is expanded again when the connection returns. */
export const useSearchAnswer = (text: string, origin: LatLon | null): SearchAnswer => {
  const runtime = useRuntime()
  const { language } = useLocale()
  const failure: FailureStatus = useIsOnline() ? 'failed' : 'offline'

  const resolveText = useCallback(async () => {
    const link = await resolveSharedText(runtime, text)
    return { link, linkFailure: link.kind === 'opaque' ? failure : null }
  }, [runtime, text, failure])
  const { link = null, linkFailure = null } = useMapPackQuery(resolveText).value ?? {}

  const query = link && getSearchText(link)
  const searchText = useCallback(
    async ({ getSearch }: MapPackState) =>
      query ? (await getSearch()).searchText(query, { origin, language, limit: RESULT_COUNT }) : null,
    [query, origin, language],
  )
  return { link, linkFailure, results: useMapPackQuery(searchText) }
}
