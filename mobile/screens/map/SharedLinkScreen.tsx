import { StackActions, useIsFocused } from '@react-navigation/native'
import { useCallback, useEffect, type ReactElement } from 'react'
import ScrollScreen from '@/components/layout/ScrollScreen'
import Skeleton from '@/components/states/Skeleton'
import SkeletonCard from '@/components/states/SkeletonCard'
import { useRuntime } from '@/context/RuntimeContext'
import { getSearchText } from '@/domain/mapLinks/resolveMapLink'
import { useLocale } from '@/hooks/useLocale'
import { toPointDestination } from '@/lang/formatDestination'
import type { RootStackParams, ScreenProps } from '@/navigation/routeTypes'
import type { MapPackState } from '@/stores/mapPack/mapPackStore'
import { resolveSharedText } from '@/stores/workflows/resolveSharedText'
import MissingMapScreen from './MissingMapScreen'
import ReadFailureBanner from './ReadFailureBanner'
import { useIsMapReady, useMapPackQuery } from './useMapPackQuery'

/** Shows while a shared text is resolved, and then gives way to the route preview or to search. */
const SharedLinkScreen = ({ route, navigation }: ScreenProps<'SharedLink'>): ReactElement => {
  const { text } = route.params
  const locale = useLocale()
  const runtime = useRuntime()
  const isMapReady = useIsMapReady()
  const isFocused = useIsFocused()

  const createReplaceAction = useCallback(
    async ({ getSearch }: MapPackState) => {
      const link = await resolveSharedText(runtime, text)
      if (link.kind === 'point') {
        const description = (await getSearch()).describeCoordinate(link.coordinate, locale.language)
        const destination = toPointDestination(locale, link.coordinate, description, link.label)
        return StackActions.replace('RoutePreview', { destination } satisfies RootStackParams['RoutePreview'])
      }
      const failure = runtime.dependencies.connectivity.isOnline() ? 'failed' : 'offline'
      const query = getSearchText(link)
      return StackActions.replace('MapSearch', {
        target: { role: 'destination' },
        query: (query ?? text).replace(/\s*\n\s*/g, ', '),
        // Search reports the failure itself when its text is the link.
        linkFailure: link.kind === 'opaque' && query ? failure : undefined,
      } satisfies RootStackParams['MapSearch'])
    },
    [runtime, text, locale],
  )
  const { status, value: replaceAction, retryQuery } = useMapPackQuery(createReplaceAction)

  useEffect(() => {
    if (replaceAction && isFocused) {
      navigation.dispatch(replaceAction)
    }
  }, [navigation, replaceAction, isFocused])

  if (!isMapReady) {
    return <MissingMapScreen hasPendingPlace />
  }
  return (
    <ScrollScreen title={locale.t('map.openingLink')}>
      {status === 'failed' ? (
        <ReadFailureBanner onRetry={retryQuery} />
      ) : (
        <SkeletonCard>
          <Skeleton height={220} />
          <Skeleton width="45%" height={28} />
          <Skeleton width="70%" />
        </SkeletonCard>
      )}
    </ScrollScreen>
  )
}

export default SharedLinkScreen
