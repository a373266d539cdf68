import type { ReactElement } from 'react'
import ActionButton from '@/components/ActionButton'
import TextButton from '@/components/TextButton'
import { useAsyncAction } from '@/hooks/useAsyncAction'
import { useLocale } from '@/hooks/useLocale'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { runInBackground } from '@/utils/logError'
import { formatBytes } from './formatDownload'
import type { MapDownloadModel } from './useMapDownload'

interface DownloadActionsProps {
  map: MapDownloadModel
}

const DownloadActions = ({ map }: DownloadActionsProps): ReactElement => {
  const locale = useLocale()
  const { t } = locale
  const navigation = useAppNavigation()
  const [cancelDownload, isCancelling] = useAsyncAction(map.cancelDownload)
  const startDownload = (): void => runInBackground('Downloading the map', map.startDownload(map.includesStreetNames))

  if (map.download) {
    const isRunning = map.download.status === 'running'
    // Cancel is the upper button, so that the second tap of a double tap on Download does not press it.
    return (
      <>
        <TextButton label={t('mapPack.cancelDownload')} isDisabled={isCancelling} onPress={cancelDownload} />
        <ActionButton
          label={t(isRunning ? 'mapPack.downloading' : 'mapPack.resume')}
          icon="download"
          isBusy={isRunning}
          onPress={startDownload}
        />
      </>
    )
  }
  if (map.requiredBytes > 0) {
    const label = t(map.hasUpdate ? 'mapPack.update' : 'mapPack.download', {
      size: formatBytes(locale, map.requiredBytes),
    })
    return <ActionButton label={label} icon="download" onPress={startDownload} />
  }
  return map.status === 'ready' ? (
    <ActionButton label={t('common.done')} onPress={navigation.goBack} />
  ) : (
    <ActionButton
      label={t('common.tryAgain')}
      icon="refresh"
      isBusy={map.publishedStatus === 'loading'}
      onPress={map.checkForUpdate}
    />
  )
}

export default DownloadActions
