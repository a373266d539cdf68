import { addSeconds } from 'date-fns/addSeconds'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import AppText from '@/components/AppText'
import { SPACING } from '@/config/theme.config'
import type { DrivingRoute } from '@/domain/routing/DrivingRoute'
import { useLocale } from '@/hooks/useLocale'
import { useNow } from '@/hooks/useNow'
import { useTravelFormat } from '@/hooks/useTravelFormat'

interface RouteSummaryProps {
  route: DrivingRoute
}

const RouteSummary = ({ route: { durationS, distanceM } }: RouteSummaryProps): ReactElement => {
  const { t, formatDate } = useLocale()
  const { formatDistance, formatDuration } = useTravelFormat()
  const arrivalTime = formatDate(addSeconds(useNow(), durationS), 'HH:mm')
  return (
    <View accessible>
      <View style={[styles.line, styles.figures]}>
        <AppText variant="figure" maxFontSizeMultiplier={1}>
          {formatDuration(durationS)}
        </AppText>
        <AppText variant="heading" color="textSecondary">
          {formatDistance(distanceM)}
        </AppText>
      </View>
      <View style={styles.line}>
        <AppText variant="bodyStrong">{t('map.arrival', { time: arrivalTime })}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t('map.typicalTraffic')}
        </AppText>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
  figures: { justifyContent: 'space-between' },
})

export default RouteSummary
