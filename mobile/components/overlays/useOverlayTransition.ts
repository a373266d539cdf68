import { useEffect, useState } from 'react'
import { Easing, useSharedValue, withTiming, type SharedValue, type WithTimingConfig } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

interface OverlayTransition {
  /** Stays true until the closing animation has ended. */
  isMounted: boolean
  /** From 0, closed, to 1, open. */
  progress: SharedValue<number>
}

export const OVERLAY_TIMING: WithTimingConfig = { duration: 220, easing: Easing.out(Easing.cubic) }

/** Animates an overlay in and out. Reanimated skips the animation under reduced motion. */
export const useOverlayTransition = (isVisible: boolean): OverlayTransition => {
  const [isMounted, setIsMounted] = useState(isVisible)
  const progress = useSharedValue(0)
  if (isVisible && !isMounted) {
    setIsMounted(true)
  }

  useEffect(() => {
    if (!isMounted) {
      return
    }
    progress.set(
      withTiming(Number(isVisible), OVERLAY_TIMING, (hasFinished) => {
        if (hasFinished && !isVisible) {
          scheduleOnRN(setIsMounted, false)
        }
      }),
    )
  }, [isMounted, isVisible, progress])

  return { isMounted, progress }
}
