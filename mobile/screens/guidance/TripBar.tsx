import { addSeconds } from 'date-fns/addSeconds'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import AppText from '@/components/AppText'
import IconButton from '@/components/IconButton'
import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/config/theme.config'
import { useDependencies } from '@/context/RuntimeContext'
import type { TripProgress } from '@/domain/guidance/tripProgress'
import { useColors } from '@/hooks/useColors'
import { useLocale } from '@/hooks/useLocale'
import { useTravelFormat } from '@/hooks/useTravelFormat'
import { joinCaption } from '@/lang/locale'

interface TripBarProps {
  progress: TripProgress
  onEnd: () => void
}

const TripBar = ({ progress: { remainingDistanceM, remainingDurationS }, onEnd }: TripBarProps): ReactElement => {
  const colors = useColors()
  const { t, formatDate } = useLocale()
  const { formatDuration, formatRoundedDistance } = useTravelFormat()
  // Not `useNow`: its steps of a minute would make the arrival time swing back and forth.
  const time = formatDate(addSeconds(useDependencies().clock.getNow(), remainingDurationS), 'HH:mm')

  return (
    <View style={styles.bar}>
      <View style={styles.texts}>
        <AppText role="heading" aria-label={t('guidance.arrivalTime', { time })} variant="figure" color="success">
          {time}
        </AppText>
        <AppText variant="input" color="textSecondary">
          {joinCaption(formatDuration(remainingDurationS), formatRoundedDistance(remainingDistanceM))}
        </AppText>
      </View>
      <IconButton
        icon="close"
        label={t('guidance.endTrip')}
        color="text"
        onPress={onEnd}
        style={[styles.endButton, { backgroundColor: colors.surfaceMuted }]}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.xl,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
  endButton: { width: CONTROL_HEIGHT, height: CONTROL_HEIGHT, borderRadius: RADIUS.pill },
})

export default TripBar
