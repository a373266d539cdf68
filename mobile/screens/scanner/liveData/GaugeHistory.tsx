import type { ReactElement } from 'react'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { useColors } from '@/hooks/useColors'
import { useLayoutWidth } from '@/hooks/useLayoutWidth'

interface GaugeHistoryProps {
  /** Positions on the dial, oldest first. */
  fractions: number[]
  height: number
}

/** The chart spans at least this much of the dial, so that a steady value does not look like a swing. */
const MIN_SPAN = 0.2
const STROKE_WIDTH = 2

const GaugeHistory = ({ fractions, height }: GaugeHistoryProps): ReactElement => {
  const colors = useColors()
  const [width, measureWidth] = useLayoutWidth()
  const minimum = Math.min(...fractions)
  const maximum = Math.max(...fractions)
  const scale = (height - 2 * STROKE_WIDTH) / Math.max(MIN_SPAN, maximum - minimum)
  const getY = (fraction: number): number => height / 2 - (fraction - (minimum + maximum) / 2) * scale
  const getX = (index: number): number => (width * index) / (fractions.length - 1)
  const linePath = `M${fractions.map((fraction, index) => `${getX(index)} ${getY(fraction)}`).join('L')}`

  return (
    <View aria-hidden onLayout={measureWidth} style={{ height }}>
      {width > 0 && fractions.length > 1 && (
        <Svg width={width} height={height}>
          <Path d={`${linePath}V${height}H0Z`} fill={colors.brand} fillOpacity={0.12} />
          <Path d={linePath} fill="none" stroke={colors.brand} strokeWidth={STROKE_WIDTH} strokeLinejoin="round" />
        </Svg>
      )}
    </View>
  )
}

export default GaugeHistory
