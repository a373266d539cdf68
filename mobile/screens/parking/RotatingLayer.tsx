import { useEffect, type ReactElement, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { getTurnAngleDeg } from '@/domain/geo/bearing'

interface RotatingLayerProps {
  angleDeg: number
  children: ReactNode
}

/** Fills its parent and turns to `angleDeg` the shorter way round. */
const RotatingLayer = ({ angleDeg, children }: RotatingLayerProps): ReactElement => {
  const rotationDeg = useSharedValue(angleDeg)
  const rotationStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${rotationDeg.get().toFixed(2)}deg` }] }))

  useEffect(() => {
    const currentDeg = rotationDeg.get()
    rotationDeg.set(withTiming(currentDeg + getTurnAngleDeg(currentDeg, angleDeg)))
  }, [rotationDeg, angleDeg])

  return <Animated.View style={[StyleSheet.absoluteFill, rotationStyle]}>{children}</Animated.View>
}

export default RotatingLayer
