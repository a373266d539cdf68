import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { Modal, Portal } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { RADIUS, SPACING } from '@/config/theme.config'
import { useColors } from '@/hooks/useColors'
import { useLocale } from '@/hooks/useLocale'
import AppText from '../AppText'
import IconButton from '../IconButton'

interface SheetProps {
  title: string
  isVisible: boolean
  onClose: () => void
  /** Takes the full height, for a list whose length changes. Otherwise the sheet fits its content. */
  isTall?: boolean
  children: ReactNode
}

/** A panel at the bottom of the screen, above the keyboard. */
const Sheet = ({ title, isVisible, onClose, isTall, children }: SheetProps): ReactElement => {
  const colors = useColors()
  const { t } = useLocale()
  const insets = useSafeAreaInsets()
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0))
  const paddingBottom = Math.max(keyboardHeight, insets.bottom) + SPACING.md

  return (
    <Portal>
      <Modal
        visible={isVisible}
        onDismiss={onClose}
        overlayAccessibilityLabel={t('common.cancel')}
        style={styles.wrapper}
        contentContainerStyle={[styles.sheet, isTall && styles.tallSheet, { backgroundColor: colors.surface }]}
      >
        <View
          role="dialog"
          aria-label={title}
          style={[styles.content, isTall && styles.tallContent, { paddingBottom }]}
        >
          <View style={styles.header}>
            <AppText role="heading" variant="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          {children}
        </View>
      </Modal>
    </Portal>
  )
}

const styles = StyleSheet.create({
  wrapper: { justifyContent: 'flex-end', marginBottom: 0, paddingTop: SPACING.xl },
  // On iOS, Paper splits these styles between two nested views, and the inner view receives no flex property.
  sheet: { maxHeight: '100%', borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  tallSheet: { height: '100%' },
  tallContent: { flex: 1 },
  content: { flexShrink: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.sm },
  title: { flex: 1 },
})

export default Sheet
