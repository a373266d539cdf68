import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import ActionButton from '@/components/ActionButton'
import StateCard from '@/components/states/StateCard'
import { useStores } from '@/context/RuntimeContext'
import { useLocale } from '@/hooks/useLocale'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import DownloadProgress from './DownloadProgress'
import { getDownloadPercent } from './formatDownload'
import GeorgiaArtwork from './GeorgiaArtwork'

const ARTWORK_HEIGHT = 128

/** Takes the place of a screen's content while the map is missing or damaged. */
const MapPackPrompt = (): ReactElement => {
  const { t } = useLocale()
  const navigation = useAppNavigation()
  const { status, download } = useStore(useStores().mapPack)
  const openDownload = (): void => navigation.navigate('MapDownload')

  if (download) {
    return (
      <StateCard
        artwork={<GeorgiaArtwork height={ARTWORK_HEIGHT} progressPercent={getDownloadPercent(download)} />}
        title={t(download.status === 'running' ? 'mapPack.downloading' : 'mapPack.paused')}
        message={t('mapPack.benefit')}
      >
        <DownloadProgress download={download} />
        <ActionButton label={t('mapPack.viewDownload')} variant="outlined" onPress={openDownload} />
      </StateCard>
    )
  }
  if (status === 'damaged') {
    return (
      <StateCard
        icon="map-marker-alert-outline"
        tone="warning"
        title={t('mapPack.damaged')}
        message={t('mapPack.damagedMessage')}
        action={{ label: t('mapPack.downloadAgain'), icon: 'download', onPress: openDownload }}
      />
    )
  }
  return (
    <StateCard
      artwork={<GeorgiaArtwork height={ARTWORK_HEIGHT} />}
      title={t('mapPack.promptTitle')}
      message={t('mapPack.benefit')}
      action={{ label: t('mapPack.getMap'), icon: 'download', onPress: openDownload }}
    />
  )
}

export default MapPackPrompt
