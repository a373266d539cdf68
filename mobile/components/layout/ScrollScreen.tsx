import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'
import { SPACING } from '@/config/theme.config'
import ScreenFrame, { type ScreenFrameProps } from './ScreenFrame'
import { useBottomInset } from './useBottomInset'
import { useRefreshControl } from './useRefreshControl'

interface ScrollScreenProps extends ScreenFrameProps {
  onRefresh?: () => Promise<unknown>
}

/** Leaves room for a field's error message between the caret and the keyboard. */
const KEYBOARD_CLEARANCE = 72

/** A screen whose children scroll in one evenly spaced column and stay above the keyboard. */
const ScrollScreen = ({ children, onRefresh, ...frameProps }: ScrollScreenProps): ReactElement => {
  const bottomInset = useBottomInset()
  const refreshControl = useRefreshControl(onRefresh)
  return (
    <ScreenFrame {...frameProps}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, !frameProps.footer && { paddingBottom: bottomInset + SPACING.lg }]}
      >
        {children}
      </KeyboardAwareScrollView>
    </ScreenFrame>
  )
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg },
})

export default ScrollScreen
