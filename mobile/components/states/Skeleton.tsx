import { useEffect, type ReactElement } from 'react'
import type { DimensionValue } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated'
import type { ColorName } from '@/config/theme.config'
import { useColors } from '@/hooks/useColors'

interface SkeletonProps {
  width?: DimensionValue
  height?: number
  color?: ColorName
}

const PULSE_DURATION_MS = 800

/** A pulsing block in place of content that is loading. Reanimated skips the pulse under reduced motion. */
const Skeleton = ({ width = '100%', height = 14, color = 'surfaceMuted' }: SkeletonProps): ReactElement => {
  const colors = useColors()
  const opacity = useSharedValue(1)
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }))

  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true)), [opacity])

  return (
    <Animated.View
      style={[{ width, height, borderRadius: Math.min(height / 2, 10), backgroundColor: colors[color] }, pulseStyle]}
    />
  )
}

export default Skeleton
