import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller'
import { SPACING } from '@/config/theme.config'
import { useLayoutHeight } from '@/hooks/useLayoutHeight'
import ScreenFooter from './ScreenFooter'
import ScreenFrame, { type ScreenFrameProps } from './ScreenFrame'
import { useBottomInset } from './useBottomInset'
import { useRefreshControl } from './useRefreshControl'

interface ScrollScreenProps extends ScreenFrameProps {
  onRefresh?: () => Promise<unknown>
}

/** Leaves room for a field's error message below the caret. */
const CARET_CLEARANCE = 56

/** A screen whose children scroll in one evenly spaced column. The focused field and the footer stay above the keyboard. */
const ScrollScreen = ({ children, footer, onRefresh, ...frameProps }: ScrollScreenProps): ReactElement => {
  const bottomInset = useBottomInset()
  const refreshControl = useRefreshControl(onRefresh)
  const [footerHeight, measureFooter] = useLayoutHeight()
  // The keyboard covers the home bar, and with it the space that the footer leaves for the home bar.
  const raisedFooterHeight = footer ? Math.max(footerHeight - bottomInset, 0) : 0

  return (
    <ScreenFrame {...frameProps}>
      <KeyboardAwareScrollView
        bottomOffset={raisedFooterHeight + CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, !footer && { paddingBottom: bottomInset + SPACING.lg }]}
      >
        {children}
      </KeyboardAwareScrollView>
      {!!footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }} onLayout={measureFooter}>
          <ScreenFooter>{footer}</ScreenFooter>
        </KeyboardStickyView>
      )}
    </ScreenFrame>
  )
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg },
})

export default ScrollScreen
