import { useEffect, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import AppText from '@/components/AppText'
import { RADIUS, SPACING } from '@/config/theme.config'
import { useDependencies } from '@/context/RuntimeContext'
import { useColors } from '@/hooks/useColors'
import { useLocale } from '@/hooks/useLocale'
import type { MapDownload } from '@/stores/mapPack/downloadSlice'
import { formatBytes, getDownloadPercent } from './formatDownload'

interface DownloadProgressProps {
  download: MapDownload
}

/** Keeps the screen on during the download, because the system suspends the app on a locked phone. */
const DownloadProgress = ({ download }: DownloadProgressProps): ReactElement => {
  const colors = useColors()
  const locale = useLocale()
  const percent = getDownloadPercent(download)
  const { keepScreenAwake } = useDependencies()
  const isRunning = download.status === 'running'
  const barColor = isRunning ? colors.primary : colors.textSecondary

  useEffect(() => (isRunning ? keepScreenAwake() : undefined), [keepScreenAwake, isRunning])

  return (
    <View style={styles.progress}>
      <View
        accessible
        role="progressbar"
        aria-label={locale.t('mapPack.downloading')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={[styles.track, { backgroundColor: colors.surfaceMuted }]}
      >
        <View style={[styles.track, { width: `${percent}%`, backgroundColor: barColor }]} />
      </View>
      <AppText variant="caption" color="textSecondary" isCentered>
        {locale.t('mapPack.progress', {
          received: formatBytes(locale, download.receivedBytes),
          total: formatBytes(locale, download.totalBytes),
        })}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.sm },
  track: { height: 8, borderRadius: RADIUS.pill },
})

export default DownloadProgress
