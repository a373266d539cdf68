import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import AppText from '@/components/AppText'
import Card from '@/components/Card'
import StatusChip, { type StatusChipProps } from '@/components/StatusChip'
import { SPACING } from '@/config/theme.config'
import { useLocale } from '@/hooks/useLocale'
import type { Locale } from '@/lang/locale'
import DownloadProgress from './DownloadProgress'
import { formatBytes, getDownloadPercent } from './formatDownload'
import GeorgiaArtwork from './GeorgiaArtwork'
import type { MapDownloadModel } from './useMapDownload'

interface MapSummaryCardProps {
  map: MapDownloadModel
}

interface Summary {
  figure: string
  message?: string
  chip?: StatusChipProps
}

const getSummary = (
  locale: Locale,
  { status, download, hasUpdate, installedBytes, requiredBytes }: MapDownloadModel,
): Summary => {
  const { t } = locale
  if (download) {
    return {
      figure: `${getDownloadPercent(download)}%`,
      message: t(download.status === 'running' ? 'mapPack.keepOpen' : 'mapPack.paused'),
    }
  }
  if (status === 'missing') {
    return { figure: formatBytes(locale, requiredBytes), message: t('mapPack.benefit') }
  }
  const figure = formatBytes(locale, installedBytes)
  if (status === 'damaged') {
    const chip = { label: t('mapPack.damaged'), tone: 'warning', icon: 'alert-outline' } as const
    return { figure, chip, message: t('mapPack.damagedMessage') }
  }
  return {
    figure,
    chip: hasUpdate
      ? { label: t('mapPack.updateAvailable'), tone: 'info', icon: 'update' }
      : { label: t('mapPack.ready'), tone: 'success', icon: 'check-circle-outline' },
  }
}

const MapSummaryCard = ({ map }: MapSummaryCardProps): ReactElement => {
  const { figure, message, chip } = getSummary(useLocale(), map)
  return (
    <Card style={styles.card}>
      <GeorgiaArtwork progressPercent={map.download ? getDownloadPercent(map.download) : 100} />
      <View style={styles.texts}>
        <AppText variant="figure">{figure}</AppText>
        {chip && <StatusChip {...chip} />}
        {!!message && (
          <AppText color="textSecondary" isCentered>
            {message}
          </AppText>
        )}
      </View>
      {map.download && <DownloadProgress download={map.download} />}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  texts: { alignItems: 'center', gap: SPACING.xs },
})

export default MapSummaryCard
