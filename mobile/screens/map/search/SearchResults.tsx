import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import Banner from '@/components/Banner'
import ListCard from '@/components/ListCard'
import SkeletonCard from '@/components/states/SkeletonCard'
import StateCard from '@/components/states/StateCard'
import { useStores } from '@/context/RuntimeContext'
import type { Destination } from '@/domain/destinations/destination'
import type { LatLon } from '@/domain/geo/LatLon'
import { useLocale } from '@/hooks/useLocale'
import { formatCoordinate } from '@/lang/formatDestination'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { runInBackground } from '@/utils/logError'
import ReadFailureBanner from '../ReadFailureBanner'
import ResultRow from '../ResultRow'
import LinkFailureBanner from './LinkFailureBanner'
import PointRow from './PointRow'
import { useSearchAnswer } from './useSearchAnswer'
import { useSelectLocation, type SelectionTarget } from './useSelectLocation'

interface SearchResultsProps {
  query: string
  target: SelectionTarget
  origin: LatLon | null
}

const SearchResults = ({ query, target, origin }: SearchResultsProps): ReactElement => {
  const { t } = useLocale()
  const navigation = useAppNavigation()
  const { mapPack, places } = useStores()
  const hasStreetNames = useStore(mapPack, (state) => state.hasStreetNames)
  const { link, linkFailure, results } = useSearchAnswer(query, origin)
  const selectLocation = useSelectLocation(target)

  const selectResult = (destination: Destination): void => {
    if (target.role === 'destination') {
      runInBackground('Saving a recent destination', places.getState().addRecentDestination(destination))
    }
    selectLocation(destination)
  }

  if (link?.kind === 'point') {
    const title = link.label ?? formatCoordinate(link.coordinate)
    return (
      <ListCard>
        <PointRow icon="map-marker" title={title} coordinate={link.coordinate} onSelect={selectResult} />
      </ListCard>
    )
  }
  if (results.status === 'failed') {
    return <ReadFailureBanner onRetry={results.retryQuery} />
  }
  return (
    <>
      {linkFailure && <LinkFailureBanner status={linkFailure} />}
      {!results.value && !linkFailure && <SkeletonCard />}
      {!!results.value?.length && (
        <ListCard>
          {results.value.map((result) => (
            <ResultRow key={result.id} result={result} origin={origin} onSelect={selectResult} />
          ))}
        </ListCard>
      )}
      {results.value?.length === 0 && (
        <StateCard
          icon="map-search-outline"
          title={t('map.noResults')}
          message={t('map.noResultsMessage')}
          action={{
            label: t('map.chooseOnMap'),
            variant: 'outlined',
            onPress: () => navigation.replace('PointPicker', { target }),
          }}
        />
      )}
      {!hasStreetNames && (
        <Banner
          tone="info"
          icon="road-variant"
          message={t('map.streetNamesMissing')}
          action={{ label: t('map.getStreetNames'), onPress: () => navigation.navigate('MapDownload') }}
        />
      )}
    </>
  )
}

export default SearchResults
