import type { ReactElement } from 'react'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, { type ToastConfig } from 'react-native-toast-message'
import { FLOATING_SHADOW, RADIUS, SPACING, type Tone } from '@/config/theme.config'
import Banner from './Banner'

const TOAST_CONFIG: ToastConfig = {
  banner: ({ text1, props }) => (
    <View style={styles.toast}>
      <Banner message={text1 ?? ''} tone={props.tone} />
    </View>
  ),
}

export const showToast = (tone: Tone, message: string): void => {
  Toast.show({ type: 'banner', text1: message, props: { tone } })
  AccessibilityInfo.announceForAccessibility(message)
}

const APP_BAR_CLEARANCE = 64

const ToastHost = (): ReactElement => (
  <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + APP_BAR_CLEARANCE} />
)

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: SPACING.lg,
    borderRadius: RADIUS.control,
    boxShadow: FLOATING_SHADOW,
  },
})

export default ToastHost
