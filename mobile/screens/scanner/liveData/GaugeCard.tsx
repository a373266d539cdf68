import type { ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useStore } from 'zustand'
import AppText from '@/components/AppText'
import Card from '@/components/Card'
import StatusChip from '@/components/StatusChip'
import { SPACING } from '@/config/theme.config'
import { useStores } from '@/context/RuntimeContext'
import { GAUGES, getDialFraction, getGaugeLevel, type GaugeName } from '@/domain/obd/gauges'
import { PIDS } from '@/domain/obd/values/pids'
import { useLocale } from '@/hooks/useLocale'
import Dial from './Dial'
import GaugeHistory from './GaugeHistory'

const SIZES = {
  large: { flexBasis: '100%', dialWidth: 200, historyHeight: 44, valueVariant: 'figure' },
  small: { flexBasis: '40%', dialWidth: 112, historyHeight: 24, valueVariant: 'title' },
} as const

interface GaugeCardProps {
  name: GaugeName
  size: keyof typeof SIZES
}

/** The figure must stay inside the dial, which does not grow with the text size. */
const MAX_VALUE_FONT_SCALE = 1.2
/** Fits the longest Georgian word of a label, at the standard text size. */
const MIN_CARD_WIDTH = 122

const GaugeCard = ({ name, size }: GaugeCardProps): ReactElement => {
  const { t, formatNumber } = useLocale()
  const { fontScale } = useWindowDimensions()
  const history = useStore(useStores().liveData, (state) => state.histories[name]) ?? []
  const { flexBasis, dialWidth, historyHeight, valueVariant } = SIZES[size]
  const value = history.at(-1)
  const fractions = history.map((pastValue) => getDialFraction(name, pastValue))
  const level = value === undefined ? 'normal' : getGaugeLevel(name, value)
  const color = level === 'normal' ? 'brand' : 'danger'

  return (
    <Card style={[styles.card, { flexBasis, minWidth: MIN_CARD_WIDTH * fontScale }]}>
      <AppText variant="captionStrong" color="textSecondary" isCentered style={styles.label}>
        {t(`scanner.gauge_${name}`)}
      </AppText>
      <View style={styles.dial}>
        <Dial fraction={fractions.at(-1) ?? 0} width={dialWidth} color={color} />
        <View accessible style={[styles.reading, { paddingTop: dialWidth / 4 }]}>
          <AppText variant={valueVariant} maxFontSizeMultiplier={MAX_VALUE_FONT_SCALE} style={styles.value}>
            {value === undefined ? '—' : formatNumber(value, GAUGES[name].fractionDigitCount)}
          </AppText>
          <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_VALUE_FONT_SCALE}>
            {t(`scanner.unit_${PIDS[name].unit}`)}
          </AppText>
        </View>
      </View>
      {level === 'normal' ? (
        <GaugeHistory fractions={fractions} height={historyHeight} />
      ) : (
        <View style={styles.level}>
          <StatusChip tone="danger" icon="alert-outline" label={t(`scanner.level_${level}`)} />
        </View>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.sm, padding: SPACING.md },
  label: { flexGrow: 1, marginHorizontal: -SPACING.xs },
  level: { alignItems: 'center', marginHorizontal: -SPACING.sm },
  dial: { alignItems: 'center' },
  reading: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  value: { fontVariant: ['tabular-nums'] },
})

export default GaugeCard
