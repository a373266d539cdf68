import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import AppText from '@/components/AppText'
import Icon from '@/components/Icon'
import { RADIUS, SPACING } from '@/config/theme.config'
import { isOverLimit } from '@/domain/guidance/averageSpeed'
import type { TripProgress } from '@/domain/guidance/tripProgress'
import { useLocale } from '@/hooks/useLocale'
import { useTravelFormat } from '@/hooks/useTravelFormat'
import { useFloatingSurface } from '@/components/map/useFloatingSurface'

interface SectionAverageProps {
  section: NonNullable<TripProgress['section']>
}

/** The running average inside an average-speed section. */
const SectionAverage = ({ section: { averageKmh, limitKmh, remainingM } }: SectionAverageProps): ReactElement => {
  const surface = useFloatingSurface()
  const { t } = useLocale()
  const { convertSpeed, formatRoundedDistance } = useTravelFormat()
  const isTooFast = isOverLimit(averageKmh, limitKmh)
  const tone = isTooFast ? 'danger' : 'success'

  return (
    <View accessible style={[styles.card, surface]}>
      <AppText variant="captionStrong">{t('guidance.sectionAverage')}</AppText>
      <View style={styles.figure}>
        <AppText variant="title" color={tone}>
          {convertSpeed(averageKmh)}
        </AppText>
        <Icon name={isTooFast ? 'alert-circle' : 'check-circle'} size={20} color={tone} />
      </View>
      <AppText variant="caption" color="textSecondary">
        {t('guidance.sectionRemaining', { distance: formatRoundedDistance(remainingM) })}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  figure: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
})

export default SectionAverage
