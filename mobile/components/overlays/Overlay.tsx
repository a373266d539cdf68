import type { ReactElement, ReactNode } from 'react'
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { Portal } from 'react-native-paper'
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated'
import { useBackButton } from '@/hooks/useBackButton'
import { useColors } from '@/hooks/useColors'

interface OverlayProps {
  /** False while the overlay closes, when it lets touches and the back button through. */
  isVisible: boolean
  progress: SharedValue<number>
  /** Called by a tap on the backdrop, Android's back button and VoiceOver's escape gesture. */
  onDismiss: () => void
  style: StyleProp<ViewStyle>
  children: ReactNode
}

/** Covers the whole app with a backdrop, under a sheet or a dialog. */
const Overlay = ({ isVisible, progress, onDismiss, style, children }: OverlayProps): ReactElement => {
  const colors = useColors()
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }))
  useBackButton(isVisible, onDismiss)

  return (
    <Portal>
      <View
        accessibilityViewIsModal
        aria-live="polite"
        aria-hidden={!isVisible}
        onAccessibilityEscape={onDismiss}
        style={[StyleSheet.absoluteFill, { pointerEvents: isVisible ? 'auto' : 'none' }, styles.frame, style]}
      >
        <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }, fadeStyle]}>
          <Pressable testID="backdrop" accessible={false} tabIndex={-1} onPress={onDismiss} style={styles.fill} />
        </Animated.View>
        {children}
      </View>
    </Portal>
  )
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  fill: { flex: 1 },
})

export default Overlay
