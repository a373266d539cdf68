import { useEffect, useState } from 'react'
import type { ViewStyle } from 'react-native'
import { Gesture, type PanGesture } from 'react-native-gesture-handler'
import { clamp, useAnimatedStyle, useSharedValue, withTiming, type AnimatedStyle } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

const MIN_DRAG_DISTANCE = 8
/** A released panel goes to the end that is nearer after it has kept its speed for this long. */
const PROJECTION_S = 0.2

interface PanelDrag {
  isExpanded: boolean
  toggleExpanded: () => void
  dragGesture: PanGesture
  bodyStyle: AnimatedStyle<ViewStyle>
}

export const usePanelDrag = (collapsedHeight: number, expandedHeight: number): PanelDrag => {
  const [isExpanded, setIsExpanded] = useState(false)
  const expansion = useSharedValue(0)
  const travelDistance = expandedHeight - collapsedHeight

  useEffect(() => expansion.set(withTiming(Number(isExpanded))), [expansion, isExpanded])

  const dragGesture = Gesture.Pan()
    .enabled(travelDistance > 0)
    .activeOffsetY([-MIN_DRAG_DISTANCE, MIN_DRAG_DISTANCE])
    .onChange(({ changeY }) => expansion.set(clamp(expansion.get() - changeY / travelDistance, 0, 1)))
    .onEnd(({ velocityY }) => {
      const endsExpanded = expansion.get() - (velocityY * PROJECTION_S) / travelDistance > 0.5
      expansion.set(withTiming(Number(endsExpanded)))
      scheduleOnRN(setIsExpanded, endsExpanded)
    })

  const bodyStyle = useAnimatedStyle(() => ({ height: collapsedHeight + travelDistance * expansion.get() }))

  return { isExpanded, toggleExpanded: () => setIsExpanded(!isExpanded), dragGesture, bodyStyle }
}
