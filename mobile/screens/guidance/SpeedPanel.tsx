import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import AppText from '@/components/AppText'
import { LIGHT_COLORS, RADIUS, SPACING } from '@/config/theme.config'
import { isOverLimit } from '@/domain/guidance/averageSpeed'
import type { TripProgress } from '@/domain/guidance/tripProgress'
import { useColors } from '@/hooks/useColors'
import { useLocale } from '@/hooks/useLocale'
import { useTravelFormat } from '@/hooks/useTravelFormat'
import SectionAverage from './SectionAverage'
import { useFloatingSurface } from '@/components/map/useFloatingSurface'

interface SpeedPanelProps {
  progress: TripProgress
}

/** Text in a circle of fixed size cannot grow with the system's text size. */
const MAX_FONT_SCALE = 1.1

/** The sign has a grey ring when its limit is only the legal default for this kind of road. */
const SpeedPanel = ({ progress: { speedKmh, speedLimit, section } }: SpeedPanelProps): ReactElement => {
  const colors = useColors()
  const surface = useFloatingSurface()
  const { t } = useLocale()
  const { convertSpeed, speedUnit } = useTravelFormat()
  const speed = speedKmh === null ? '–' : convertSpeed(speedKmh)
  const isSpeeding = speedKmh !== null && speedLimit !== null && isOverLimit(speedKmh, speedLimit.limitKmh)
  const speedColor = isSpeeding ? 'onPrimary' : 'text'

  return (
    <View style={styles.panel}>
      {section && <SectionAverage section={section} />}
      <View style={styles.gauges}>
        <View
          accessible
          role="img"
          aria-label={t(isSpeeding ? 'guidance.overLimit' : 'guidance.currentSpeed', {
            speed: `${speed} ${speedUnit}`,
          })}
          style={[styles.circle, styles.speedometer, surface, isSpeeding && { backgroundColor: colors.danger }]}
        >
          <AppText variant="title" color={speedColor} maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.speed}>
            {speed}
          </AppText>
          <AppText variant="caption" color={speedColor} maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.unit}>
            {speedUnit}
          </AppText>
        </View>
        {speedLimit && (
          <View
            accessible
            role="img"
            aria-label={t(speedLimit.isDefault ? 'guidance.defaultSpeedLimit' : 'guidance.speedLimit', {
              speed: convertSpeed(speedLimit.limitKmh),
            })}
            style={[
              styles.circle,
              styles.sign,
              surface,
              {
                backgroundColor: colors.roadSign,
                borderColor: speedLimit.isDefault ? LIGHT_COLORS.textSecondary : colors.roadSignBorder,
              },
            ]}
          >
            <AppText variant="title" color="onRoadSign" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {convertSpeed(speedLimit.limitKmh)}
            </AppText>
          </View>
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  panel: { alignItems: 'flex-start', gap: SPACING.sm, pointerEvents: 'none' },
  gauges: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  speedometer: { width: 66, height: 66 },
  speed: { fontSize: 26 },
  unit: { fontSize: 11, lineHeight: 13 },
  sign: { width: 58, height: 58, borderWidth: 6 },
})

export default SpeedPanel
