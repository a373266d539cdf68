import { Gesture, type PanGesture } from 'react-native-gesture-handler'

/** 1 for a swipe to the left, which shows the next page, and -1 for a swipe to the right. */
export type PageOffset = 1 | -1

/** A drag that first moves this far vertically scrolls instead. */
const ACTIVATION_DISTANCE = 20
const MIN_SWIPE_DISTANCE = 48

/** A horizontal swipe with one finger. `onSwipe` runs on the JavaScript thread. */
export const createSwipeGesture = (onSwipe: (pageOffset: PageOffset) => void): PanGesture =>
  Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        onSwipe(translationX < 0 ? 1 : -1)
      }
    })
