import type { ReactElement } from 'react'
import Banner from '@/components/Banner'
import { useLocale } from '@/hooks/useLocale'
import { formatBytes } from './formatDownload'
import type { MapDownloadModel } from './useMapDownload'

interface DownloadBannerProps {
  map: MapDownloadModel
}

/** Says why the download has stopped, or why the published map is unknown. */
const DownloadBanner = ({ map }: DownloadBannerProps): ReactElement | null => {
  const locale = useLocale()
  const { t } = locale
  const status = map.download?.status ?? map.publishedStatus

  if (status === 'running' || status === 'loading' || status === 'ready') {
    return null
  }
  if (status === 'appOutdated') {
    return <Banner tone="info" message={t('mapPack.appOutdatedMessage')} />
  }
  if (status === 'noSpace') {
    return <Banner tone="danger" message={t('mapPack.noSpace', { size: formatBytes(locale, map.missingSpaceBytes) })} />
  }
  if (!map.download) {
    return <Banner tone="neutral" icon="cloud-off-outline" message={t('mapPack.checkFailed')} />
  }
  return status === 'offline' ? (
    <Banner tone="warning" icon="cloud-off-outline" message={t('mapPack.interrupted')} />
  ) : (
    <Banner tone="danger" message={t('mapPack.downloadFailed')} />
  )
}

export default DownloadBanner
