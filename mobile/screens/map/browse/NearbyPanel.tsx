import type { ReactElement } from 'react'
import type { LatLon } from '@/domain/geo/LatLon'
import type { NearbyCategory } from '@/domain/mapSearch/categories'
import type { SearchResult } from '@/domain/mapSearch/MapSearch'
import { useLocale } from '@/hooks/useLocale'
import { CATEGORY_BADGES } from '../appearance'
import MapPanel from '../layout/MapPanel'
import PanelHeader from '../layout/PanelHeader'
import ReadFailureBanner from '../ReadFailureBanner'
import ResultRow from '../ResultRow'
import { useSelectLocation } from '../search/useSelectLocation'
import type { QueryState } from '../useMapPackQuery'

interface NearbyPanelProps {
  category: NearbyCategory
  sites: QueryState<SearchResult[]>
  origin: LatLon | null
  onClose: () => void
}

const NearbyPanel = ({ category, sites, origin, onClose }: NearbyPanelProps): ReactElement => {
  const { t } = useLocale()
  const openRoute = useSelectLocation({ role: 'destination' })
  const isEmpty = sites.status === 'ready' && !sites.value?.length
  return (
    <MapPanel
      header={
        <PanelHeader
          {...CATEGORY_BADGES[category]}
          title={t(`mapCategories.${category}`)}
          subtitle={isEmpty ? null : t('map.nearestFirst')}
          message={isEmpty ? t('map.noNearbySites') : undefined}
          onClose={onClose}
        />
      }
      footer={sites.status === 'failed' && <ReadFailureBanner onRetry={sites.retryQuery} />}
    >
      {sites.value?.map((result) => (
        <ResultRow key={result.id} result={result} origin={origin} hidesCategory onSelect={openRoute} />
      ))}
    </MapPanel>
  )
}

export default NearbyPanel
