import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Circle, Path } from 'react-native-svg'
import AppText from '@/components/AppText'
import Icon from '@/components/Icon'
import { SPACING } from '@/config/theme.config'
import { getElevationSample, type ElevationSummary } from '@/domain/destinations/routeSummary'
import type { ElevationSample } from '@/domain/routing/DrivingRoute'
import { useColors } from '@/hooks/useColors'
import { useLayoutWidth } from '@/hooks/useLayoutWidth'
import { useLocale } from '@/hooks/useLocale'
import { formatElevation } from '@/lang/formatRoute'

interface ElevationChartProps {
  profile: ElevationSample[]
  summary: ElevationSummary
  /** Marks the car during a trip. */
  drivenDistanceM?: number
}

const CHART_HEIGHT = 56
const MARKER_RADIUS = 4
const INSET = MARKER_RADIUS + 2
/** Keeps a level road on a plateau from looking steep. */
const MIN_AXIS_RANGE_M = 400

const ElevationChart = ({
  profile,
  summary: { lowest, highest },
  drivenDistanceM,
}: ElevationChartProps): ReactElement => {
  const colors = useColors()
  const locale = useLocale()
  const [width, measureWidth] = useLayoutWidth()
  const lastSample = profile[profile.length - 1]
  const carSample = drivenDistanceM !== undefined && getElevationSample(profile, drivenDistanceM)
  const rangeM = Math.max(MIN_AXIS_RANGE_M, highest.elevationM - lowest.elevationM)

  const getX = ({ distanceM }: ElevationSample): number =>
    INSET + ((width - 2 * INSET) * distanceM) / Math.max(1, lastSample.distanceM)
  const getY = ({ elevationM }: ElevationSample): number =>
    CHART_HEIGHT - INSET - ((CHART_HEIGHT - 2 * INSET) * (elevationM - lowest.elevationM)) / rangeM
  const line = `M${profile.map((sample) => `${getX(sample).toFixed(1)} ${getY(sample).toFixed(1)}`).join('L')}`

  return (
    <View accessible onLayout={measureWidth}>
      <View style={styles.title}>
        <Icon name="image-filter-hdr" size={18} color="primary" />
        <AppText variant="captionStrong" style={styles.titleText}>
          {locale.t('map.highestPoint', { elevation: formatElevation(locale, highest.elevationM) })}
        </AppText>
      </View>
      <Svg aria-hidden width={width} height={CHART_HEIGHT}>
        <Path d={`${line}V${CHART_HEIGHT}H${INSET}Z`} fill={colors.primaryTint} />
        <Path d={line} fill="none" stroke={colors.brand} strokeWidth={2} strokeLinejoin="round" />
        <Circle
          cx={getX(highest)}
          cy={getY(highest)}
          r={MARKER_RADIUS}
          fill={colors.surface}
          stroke={colors.brand}
          strokeWidth={2}
        />
        {carSample && (
          <Circle
            cx={getX(carSample)}
            cy={getY(carSample)}
            r={MARKER_RADIUS + 1}
            fill={colors.info}
            stroke={colors.surface}
            strokeWidth={2}
          />
        )}
      </Svg>
      <View style={styles.axis}>
        {[profile[0], lastSample].map((sample, index) => (
          <AppText key={index} variant="caption" color="textSecondary">
            {formatElevation(locale, sample.elevationM)}
          </AppText>
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  titleText: { flex: 1 },
  axis: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: INSET },
})

export default ElevationChart
