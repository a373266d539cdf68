import { Fragment, useId, useState, type ReactElement } from 'react'
import { StyleSheet, View, type GestureResponderEvent } from 'react-native'
import Svg, { Circle, Defs, Line, LinearGradient, Path, Rect, Stop, Text as SvgText } from 'react-native-svg'
import { FONTS } from '@/config/theme.config'
import { clampNumber } from '@/domain/numbers/clampNumber'
import { listAxisTicks, summarizeIndex, type IndexPoint } from '@/domain/priceIndex/priceIndex'
import { useColors } from '@/hooks/useColors'
import { useLayoutWidth } from '@/hooks/useLayoutWidth'
import { useLocale } from '@/hooks/useLocale'

interface IndexChartProps {
  points: IndexPoint[]
  /** Read by screen readers in place of the chart. */
  summary: string
  formatPoint: (point: IndexPoint) => string
}

const HEIGHT = 230
const PLOT_TOP = 40
const PLOT_BOTTOM = HEIGHT - 24
const PLOT_LEFT = 6
const VALUE_AXIS_WIDTH = 34
const TOOLTIP_WIDTH = 136
const TIME_LABEL_FRACTIONS = [0, 1 / 3, 2 / 3, 1]
const MAX_MONTH_LABELLED_POINT_COUNT = 24

/** A line chart whose marker follows the finger. */
const IndexChart = ({ points, summary, formatPoint }: IndexChartProps): ReactElement => {
  const colors = useColors()
  const { formatDate } = useLocale()
  const gradientId = useId()
  const [width, measureWidth] = useLayoutWidth()
  const lastIndex = points.length - 1
  const [touchedFraction, setTouchedFraction] = useState(1)

  const { lowest, highest } = summarizeIndex(points)
  const ticks = listAxisTicks(lowest.value, highest.value)
  const plotWidth = width - VALUE_AXIS_WIDTH - PLOT_LEFT
  const getX = (index: number): number => PLOT_LEFT + (index / Math.max(1, lastIndex)) * plotWidth
  const getY = (value: number): number =>
    PLOT_BOTTOM - ((value - ticks[0]) / (ticks[ticks.length - 1] - ticks[0])) * (PLOT_BOTTOM - PLOT_TOP)

  const linePath = `M${points.map(({ value }, index) => `${getX(index).toFixed(1)} ${getY(value).toFixed(1)}`).join('L')}`
  const markedIndex = Math.round(touchedFraction * lastIndex)
  const markerX = getX(markedIndex)
  const tooltipX = clampNumber(markerX, TOOLTIP_WIDTH / 2, width - TOOLTIP_WIDTH / 2)
  const timePattern = points.length > MAX_MONTH_LABELLED_POINT_COUNT ? 'yyyy' : 'LLL'
  const labelProps = { fontSize: 12, fontFamily: FONTS.regular, fill: colors.textSecondary }

  const moveMarker = ({ nativeEvent }: GestureResponderEvent): void =>
    setTouchedFraction(clampNumber((nativeEvent.locationX - PLOT_LEFT) / plotWidth, 0, 1))

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={measureWidth}
      onStartShouldSetResponder={() => true}
      onResponderGrant={moveMarker}
      onResponderMove={moveMarker}
      style={styles.chart}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={colors.brand} stopOpacity={0.3} />
              <Stop offset={1} stopColor={colors.brand} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          {ticks.map((tick) => (
            <Fragment key={tick}>
              <Line x1={PLOT_LEFT} x2={PLOT_LEFT + plotWidth} y1={getY(tick)} y2={getY(tick)} stroke={colors.outline} />
              <SvgText {...labelProps} x={width} y={getY(tick) + 4} textAnchor="end">
                {String(tick)}
              </SvgText>
            </Fragment>
          ))}
          {TIME_LABEL_FRACTIONS.map((fraction) => (
            <SvgText
              key={fraction}
              {...labelProps}
              x={getX(fraction * lastIndex)}
              y={HEIGHT - 4}
              textAnchor={fraction === 0 ? 'start' : 'middle'}
            >
              {formatDate(points[Math.round(fraction * lastIndex)].month, timePattern)}
            </SvgText>
          ))}
          <Path d={`${linePath}V${PLOT_BOTTOM}H${PLOT_LEFT}Z`} fill={`url(#${gradientId})`} />
          <Path d={linePath} fill="none" stroke={colors.brand} strokeWidth={2.5} strokeLinejoin="round" />
          <Line
            x1={markerX}
            x2={markerX}
            y1={24}
            y2={PLOT_BOTTOM}
            stroke={colors.textSecondary}
            strokeDasharray="3 3"
          />
          <Circle
            cx={markerX}
            cy={getY(points[markedIndex].value)}
            r={5.5}
            fill={colors.brand}
            stroke={colors.surface}
            strokeWidth={2}
          />
          <Rect x={tooltipX - TOOLTIP_WIDTH / 2} width={TOOLTIP_WIDTH} height={26} rx={8} fill={colors.text} />
          <SvgText {...labelProps} x={tooltipX} y={17} textAnchor="middle" fill={colors.surface}>
            {formatPoint(points[markedIndex])}
          </SvgText>
        </Svg>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  // With `box-only`, locationX is measured from this view and not from the shape under the finger.
  chart: { height: HEIGHT, pointerEvents: 'box-only', userSelect: 'none' },
})

export default IndexChart
