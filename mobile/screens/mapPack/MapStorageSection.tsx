import { useState, type ReactElement } from 'react'
import ListCard from '@/components/ListCard'
import ListRow from '@/components/ListRow'
import SectionHeader from '@/components/SectionHeader'
import type { PackId } from '@/domain/mapPack/manifest'
import { useLocale } from '@/hooks/useLocale'
import { joinCaption, type Locale } from '@/lang/locale'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { formatBytes, getDownloadPercent } from './formatDownload'
import RemovePackDialog from './RemovePackDialog'
import { usePublishedMap, type PublishedMap } from './usePublishedMap'

const describeStorage = (locale: Locale, { status, installed, installedBytes, download }: PublishedMap): string => {
  const { t, formatDate } = locale
  if (download) {
    const label = t(download.status === 'running' ? 'mapPack.downloading' : 'mapPack.paused')
    return joinCaption(label, `${getDownloadPercent(download)}%`)
  }
  if (!installed) {
    return t('mapPack.notDownloaded')
  }
  return status === 'damaged'
    ? t('mapPack.damaged')
    : joinCaption(formatBytes(locale, installedBytes), formatDate(installed.manifest.dataDate))
}

const MapStorageSection = (): ReactElement => {
  const locale = useLocale()
  const { t } = locale
  const navigation = useAppNavigation()
  const map = usePublishedMap('whenInstalled')
  const [packIdToRemove, setPackIdToRemove] = useState<PackId | null>(null)
  const openDownload = (): void => navigation.navigate('MapDownload')

  return (
    <>
      <SectionHeader title={t('mapPack.title')} />
      <ListCard>
        <ListRow
          icon="map-outline"
          title={t('mapPack.base')}
          subtitle={describeStorage(locale, map)}
          onPress={openDownload}
        />
        {map.hasUpdate && map.published && !map.download && (
          <ListRow
            icon="update"
            tone="info"
            title={t('mapPack.updateAvailable')}
            subtitle={t('mapPack.dataDate', { date: locale.formatDate(map.published.dataDate) })}
            onPress={openDownload}
          />
        )}
        {map.installed && (
          <ListRow
            icon="trash-can-outline"
            tone="danger"
            title={t('mapPack.removeMap')}
            onPress={() => setPackIdToRemove('base')}
          />
        )}
      </ListCard>
      {packIdToRemove && <RemovePackDialog packId={packIdToRemove} onClose={() => setPackIdToRemove(null)} />}
    </>
  )
}

export default MapStorageSection
