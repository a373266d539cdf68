import type { ReactElement } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import ActionButton from '@/components/ActionButton'
import AppText from '@/components/AppText'
import Banner from '@/components/Banner'
import IconBadge from '@/components/IconBadge'
import { RADIUS, SPACING } from '@/config/theme.config'
import { getDistanceM } from '@/domain/geo/distance'
import type { Arrival } from '@/domain/guidance/trip'
import { useColors } from '@/hooks/useColors'
import { useLocale } from '@/hooks/useLocale'
import { useTravelFormat } from '@/hooks/useTravelFormat'
import { joinCaption } from '@/lang/locale'
import SaveParkingOffer from '../parking/SaveParkingOffer'

interface ArrivalSummaryProps {
  arrival: Arrival
  onDone: () => void
}

const MAX_DESTINATION_OFFSET_M = 100

const ArrivalSummary = ({
  arrival: { destination, location, distanceM, durationS },
  onDone,
}: ArrivalSummaryProps): ReactElement => {
  const colors = useColors()
  const { t } = useLocale()
  const { formatRoundedDistance, formatDuration } = useTravelFormat()
  const remainingM = getDistanceM(location, destination.coordinate)
  const figures = [
    { label: t('guidance.distanceDriven'), value: formatRoundedDistance(distanceM) },
    { label: t('guidance.timeDriven'), value: formatDuration(durationS) },
  ]

  return (
    <ScrollView bounces={false} contentContainerStyle={styles.content}>
      <View style={styles.row}>
        <IconBadge icon="flag-checkered" tone="success" isLarge />
        <View style={styles.texts}>
          <AppText role="heading" variant="title">
            {t('guidance.arrived')}
          </AppText>
          <AppText color="textSecondary" numberOfLines={2}>
            {joinCaption(destination.label, destination.detail)}
          </AppText>
        </View>
      </View>
      <View style={[styles.row, styles.figures]}>
        {figures.map(({ label, value }) => (
          <View key={label} accessible style={[styles.figure, { backgroundColor: colors.background }]}>
            <AppText variant="caption" color="textSecondary">
              {label}
            </AppText>
            <AppText variant="title">{value}</AppText>
          </View>
        ))}
      </View>
      {remainingM > MAX_DESTINATION_OFFSET_M && (
        <Banner
          tone="info"
          icon="walk"
          message={t('guidance.beyondRoad', { distance: formatRoundedDistance(remainingM) })}
        />
      )}
      <SaveParkingOffer />
      <ActionButton label={t('common.done')} onPress={onDone} />
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
  figures: { flexWrap: 'wrap' },
  figure: { flexGrow: 1, padding: SPACING.md, borderRadius: RADIUS.card },
})

export default ArrivalSummary
