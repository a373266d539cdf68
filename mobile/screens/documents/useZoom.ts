import type { ViewStyle } from 'react-native'
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler'
import { useAnimatedStyle, useSharedValue, withTiming, type AnimatedStyle } from 'react-native-reanimated'
import { clampTransform, scaleTransform, type ZoomLayout, type ZoomTransform } from '@/domain/documents/zoom'
import { createSwipeGesture, type PageOffset } from '@/utils/createSwipeGesture'

interface Zoom {
  gesture: ComposedGesture
  photoStyle: AnimatedStyle<ViewStyle>
  /** Zooms around the centre of the viewport. */
  multiplyScale: (factor: number) => void
}

const DOUBLE_TAP_SCALE = 2.5
/** Zooming out can end slightly above 1. */
const MAX_SWIPE_SCALE = 1.05

/** Pinch, pan and double tap for a photo inside a viewport. `onSwipe` is called only while it is not zoomed in. */
export const useZoom = (layout: ZoomLayout, onSwipe: (pageOffset: PageOffset) => void): Zoom => {
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 })
  const centerX = layout.viewportWidth / 2
  const centerY = layout.viewportHeight / 2

  const scaleAt = (factor: number, x: number, y: number): ZoomTransform => {
    'worklet'
    return scaleTransform(transform.get(), factor, { x: x - centerX, y: y - centerY }, layout)
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    transform.set(scaleAt(scaleChange, focalX, focalY))
  })
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get()
      transform.set(clampTransform({ scale, x: x + changeX, y: y + changeY }, layout))
    })
  const swipe = createSwipeGesture((pageOffset) => {
    if (transform.get().scale <= MAX_SWIPE_SCALE) {
      onSwipe(pageOffset)
    }
  })
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      const { scale } = transform.get()
      transform.set(withTiming(scaleAt(scale > 1 ? 1 / scale : DOUBLE_TAP_SCALE, x, y)))
    })

  const photoStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get()
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] }
  })

  return {
    gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan, swipe)),
    photoStyle,
    multiplyScale: (factor) => transform.set(withTiming(scaleAt(factor, centerX, centerY))),
  }
}
