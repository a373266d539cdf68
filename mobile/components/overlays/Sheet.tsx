import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { useKeyboardState } from 'react-native-keyboard-controller'
import Animated, { clamp, useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { scheduleOnRN } from 'react-native-worklets'
import { RADIUS, SPACING } from '@/config/theme.config'
import { useColors } from '@/hooks/useColors'
import { useLayoutHeight } from '@/hooks/useLayoutHeight'
import { useLocale } from '@/hooks/useLocale'
import AppText from '../AppText'
import DragHandle from '../DragHandle'
import IconButton from '../IconButton'
import Overlay from './Overlay'
import { OVERLAY_TIMING, useOverlayTransition } from './useOverlayTransition'

interface SheetProps {
  title: string
  isVisible: boolean
  onClose: () => void
  /** Takes the full height, for a list whose length changes. Otherwise the sheet fits its content. */
  isTall?: boolean
  children: ReactNode
}

const MIN_DRAG_DISTANCE = 8
/** A released sheet closes if it was dragged this many points, or moves at this many points a second. */
const CLOSE_DISTANCE = 100
const CLOSE_VELOCITY = 700

/** A panel that slides up from the bottom of the screen, stays above the keyboard, and is dragged down by its title. */
const Sheet = ({ title, isVisible, onClose, isTall, children }: SheetProps): ReactElement | null => {
  const colors = useColors()
  const { t } = useLocale()
  const insets = useSafeAreaInsets()
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0))
  const paddingBottom = Math.max(keyboardHeight, insets.bottom) + SPACING.md
  const [height, measureHeight] = useLayoutHeight()
  const { isMounted, progress } = useOverlayTransition(isVisible)
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: `${(1 - progress.get()) * 100}%` }] }))

  if (!isMounted) {
    return null
  }

  const dragGesture = Gesture.Pan()
    .withTestId('sheetDrag')
    .activeOffsetY(MIN_DRAG_DISTANCE)
    .onUpdate(({ translationY }) => progress.set(clamp(1 - translationY / height, 0, 1)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY) {
        scheduleOnRN(onClose)
      } else {
        progress.set(withTiming(1, OVERLAY_TIMING))
      }
    })

  return (
    <Overlay
      isVisible={isVisible}
      progress={progress}
      onDismiss={onClose}
      style={[styles.overlay, { paddingTop: insets.top + SPACING.xl }]}
    >
      <Animated.View
        role="dialog"
        aria-label={title}
        onLayout={measureHeight}
        style={[
          styles.sheet,
          isTall && styles.tallSheet,
          { backgroundColor: colors.surface, paddingBottom },
          slideStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View>
            <DragHandle />
            <View style={styles.header}>
              <AppText role="heading" variant="heading" style={styles.title}>
                {title}
              </AppText>
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            </View>
          </View>
        </GestureDetector>
        {children}
      </Animated.View>
    </Overlay>
  )
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  tallSheet: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.sm },
  title: { flex: 1 },
})

export default Sheet
