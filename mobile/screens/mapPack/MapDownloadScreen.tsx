import type { ReactElement } from 'react'
import AppText from '@/components/AppText'
import ScrollScreen from '@/components/layout/ScrollScreen'
import { useLocale } from '@/hooks/useLocale'
import { joinCaption } from '@/lang/locale'
import DownloadActions from './DownloadActions'
import DownloadBanner from './DownloadBanner'
import ManifestState from './ManifestState'
import MapSummaryCard from './MapSummaryCard'
import PackList from './PackList'
import { useMapDownload } from './useMapDownload'

const MapDownloadScreen = (): ReactElement => {
  const { t, formatDate } = useLocale()
  const map = useMapDownload()

  if (!map.manifest) {
    return (
      <ScrollScreen title={t('mapPack.title')}>
        <ManifestState status={map.publishedStatus} onRetry={map.checkForUpdate} />
      </ScrollScreen>
    )
  }

  const { dataDate, credits } = map.installed?.manifest ?? map.manifest
  return (
    <ScrollScreen title={t('mapPack.title')} footer={<DownloadActions map={map} />}>
      <DownloadBanner map={map} />
      <MapSummaryCard map={map} />
      <PackList map={map} manifest={map.manifest} />
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('mapPack.dataDate', { date: formatDate(dataDate) })}
        {'\n'}
        {joinCaption(...credits)}
      </AppText>
    </ScrollScreen>
  )
}

export default MapDownloadScreen
