import { useEffect, type ReactElement } from 'react'
import Animated, { Easing, useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated'
import Svg, { G, Path } from 'react-native-svg'
import type { ColorName } from '@/config/theme.config'
import { useColors } from '@/hooks/useColors'

interface DialProps {
  /** From 0 to 1. */
  fraction: number
  width: number
  color: ColorName
}

const VIEW_WIDTH = 100
const VIEW_HEIGHT = 78
const CENTER = 50
const ARC_RADIUS = 45
const SWEEP_RADIANS = (240 * Math.PI) / 180
const ARC_LENGTH = ARC_RADIUS * SWEEP_RADIANS
const TICK_INTERVAL_COUNT = 10
const ANIMATION_DURATION_MS = 350

const formatPoint = (fraction: number, radius: number): string => {
  const angle = (fraction - 0.5) * SWEEP_RADIANS
  return `${CENTER + radius * Math.sin(angle)} ${CENTER - radius * Math.cos(angle)}`
}

const ARC_PATH = `M${formatPoint(0, ARC_RADIUS)}A${ARC_RADIUS} ${ARC_RADIUS} 0 1 1 ${formatPoint(1, ARC_RADIUS)}`
const TICKS_PATH = Array.from({ length: TICK_INTERVAL_COUNT + 1 }, (_, index) => index / TICK_INTERVAL_COUNT)
  .map((fraction) => `M${formatPoint(fraction, ARC_RADIUS - 7)}L${formatPoint(fraction, ARC_RADIUS - 10)}`)
  .join('')

const AnimatedPath = Animated.createAnimatedComponent(Path)

const Dial = ({ fraction, width, color }: DialProps): ReactElement => {
  const colors = useColors()
  const shownFraction = useSharedValue(0)
  const arcProps = useAnimatedProps(() => ({ strokeDashoffset: ARC_LENGTH * (1 - shownFraction.get()) }))

  useEffect(
    () => shownFraction.set(withTiming(fraction, { duration: ANIMATION_DURATION_MS, easing: Easing.linear })),
    [fraction, shownFraction],
  )

  return (
    <Svg width={width} height={(width * VIEW_HEIGHT) / VIEW_WIDTH} viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}>
      <G fill="none" strokeWidth={7} strokeLinecap="round">
        <Path d={TICKS_PATH} stroke={colors.outlineStrong} strokeWidth={1} />
        <Path d={ARC_PATH} stroke={colors.surfaceMuted} />
        <AnimatedPath
          d={ARC_PATH}
          stroke={colors[color]}
          strokeDasharray={[ARC_LENGTH, 2 * ARC_LENGTH]}
          animatedProps={arcProps}
        />
      </G>
    </Svg>
  )
}

export default Dial
