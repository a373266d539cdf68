import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import AppText from '@/components/AppText'
import Icon from '@/components/Icon'
import IconButton from '@/components/IconButton'
import Touchable from '@/components/Touchable'
import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/config/theme.config'
import type { TripProgress } from '@/domain/guidance/tripProgress'
import { useColors } from '@/hooks/useColors'
import { useLocale } from '@/hooks/useLocale'
import { useTravelFormat } from '@/hooks/useTravelFormat'
import { joinCaption } from '@/lang/locale'
import { useArrivalTime } from './useArrivalTime'

interface TripBarProps {
  progress: TripProgress
  onOpenDetails: () => void
  onEnd: () => void
}

const TripBar = ({
  progress: { remainingDistanceM, remainingDurationS },
  onOpenDetails,
  onEnd,
}: TripBarProps): ReactElement => {
  const colors = useColors()
  const { t } = useLocale()
  const { formatDuration, formatRoundedDistance } = useTravelFormat()
  const time = useArrivalTime(remainingDurationS)
  const remainder = joinCaption(formatDuration(remainingDurationS), formatRoundedDistance(remainingDistanceM))

  return (
    <View style={styles.bar}>
      <Touchable
        aria-label={joinCaption(t('guidance.arrivalTime', { time }), remainder, t('guidance.tripDetails'))}
        onPress={onOpenDetails}
        style={styles.texts}
      >
        <View style={styles.timeRow}>
          <AppText variant="figure" color="success">
            {time}
          </AppText>
          <Icon name="chevron-up" size={28} color="textSecondary" />
        </View>
        <AppText variant="input" color="textSecondary">
          {remainder}
        </AppText>
      </Touchable>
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
  timeRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  endButton: { width: CONTROL_HEIGHT, height: CONTROL_HEIGHT, borderRadius: RADIUS.pill },
})

export default TripBar
