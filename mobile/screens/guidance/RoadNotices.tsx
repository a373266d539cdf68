import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import type { IconName } from '@/components/Icon'
import { SPACING } from '@/config/theme.config'
import { findMountainAltitudeM } from '@/domain/destinations/routeSummary'
import type { GuidanceState } from '@/domain/guidance/GuidanceState'
import { isDanger, type WarningType } from '@/domain/guidance/roadAlerts'
import type { TripProgress } from '@/domain/guidance/tripProgress'
import { useLocale } from '@/hooks/useLocale'
import { useTravelFormat } from '@/hooks/useTravelFormat'
import { formatElevation } from '@/lang/formatRoute'
import { joinCaption } from '@/lang/locale'
import NoticePill from './NoticePill'

interface RoadNoticesProps {
  guidance: GuidanceState
  warning: TripProgress['warning']
  isForegroundOnly: boolean
}

/** The notice about the locked screen gives way to the map after this much of a route. */
const SCREEN_NOTICE_DISTANCE_M = 1000

const WARNING_ICONS: Record<WarningType, IconName> = {
  speedCamera: 'cctv',
  sectionStart: 'camera-timer',
  speedBump: 'chart-bell-curve',
  levelCrossing: 'train',
  mountainPass: 'image-filter-hdr',
  bridge: 'bridge',
  tunnel: 'tunnel',
}

const RoadNotices = ({
  guidance: { signal, route, distanceM },
  warning,
  isForegroundOnly,
}: RoadNoticesProps): ReactElement => {
  const locale = useLocale()
  const { t } = locale
  const { formatRoundedDistance } = useTravelFormat()
  const altitudeM = findMountainAltitudeM(route.elevationProfile, distanceM)
  return (
    <View style={styles.notices}>
      {warning && (
        <NoticePill
          icon={WARNING_ICONS[warning.type]}
          label={joinCaption(t(`guidance.${warning.type}`), formatRoundedDistance(warning.remainingM))}
          isWarning={isDanger(warning.type)}
        />
      )}
      {(signal === 'searching' || signal === 'estimated') && (
        <NoticePill icon="crosshairs-question" label={t(`guidance.${signal}`)} />
      )}
      {altitudeM !== null && !warning && signal === 'good' && (
        <NoticePill
          icon="elevation-rise"
          label={t('guidance.altitude', { elevation: formatElevation(locale, altitudeM) })}
        />
      )}
      {isForegroundOnly && distanceM < SCREEN_NOTICE_DISTANCE_M && (
        <NoticePill icon="cellphone-lock" label={t('guidance.keepScreenOn')} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  notices: { flex: 1, alignItems: 'flex-start', gap: SPACING.sm, pointerEvents: 'none' },
})

export default RoadNotices
