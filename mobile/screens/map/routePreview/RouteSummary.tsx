import { addSeconds } from 'date-fns/addSeconds'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import AppText from '@/components/AppText'
import { SPACING } from '@/config/theme.config'
import type { DrivingRoute } from '@/domain/routing/DrivingRoute'
import { useLocale } from '@/hooks/useLocale'
import { useNow } from '@/hooks/useNow'
import { useTravelFormat } from '@/hooks/useTravelFormat'
import { joinCaption } from '@/lang/locale'

interface RouteSummaryProps {
  route: DrivingRoute
}

const RouteSummary = ({ route: { durationS, distanceM } }: RouteSummaryProps): ReactElement => {
  const { t, formatDate } = useLocale()
  const { formatDistance, formatDuration } = useTravelFormat()
  const arrivalTime = formatDate(addSeconds(useNow(), durationS), 'HH:mm')
  return (
    <View accessible>
      <View style={styles.figures}>
        <AppText variant="figure">{formatDuration(durationS)}</AppText>
        <AppText variant="heading" color="textSecondary">
          {formatDistance(distanceM)}
        </AppText>
      </View>
      <AppText color="textSecondary">
        {joinCaption(t('map.arrival', { time: arrivalTime }), t('map.typicalTraffic'))}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
})

export default RouteSummary
