import type { ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { Modal, Portal } from 'react-native-paper'
import { RADIUS, SPACING } from '@/config/theme.config'
import { useColors } from '@/hooks/useColors'
import { useLocale } from '@/hooks/useLocale'
import ActionButton from '../ActionButton'
import AppText from '../AppText'

interface ConfirmDialogProps {
  isVisible: boolean
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  isDestructive?: boolean
  isBusy?: boolean
  onConfirm: () => void
  onCancel: () => void
}

const ConfirmDialog = ({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isBusy,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement => {
  const colors = useColors()
  const { t } = useLocale()
  return (
    <Portal>
      <Modal
        visible={isVisible}
        onDismiss={onCancel}
        overlayAccessibilityLabel={t('common.close')}
        style={styles.wrapper}
        contentContainerStyle={[styles.dialog, { backgroundColor: colors.surface }]}
      >
        <ScrollView role="alertdialog" aria-label={title} bounces={false} contentContainerStyle={styles.content}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText color="textSecondary" style={styles.message}>
            {message}
          </AppText>
          <ActionButton
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'filled'}
            isBusy={isBusy}
            onPress={onConfirm}
          />
          <ActionButton label={cancelLabel ?? t('common.cancel')} variant="outlined" onPress={onCancel} />
        </ScrollView>
      </Modal>
    </Portal>
  )
}

const styles = StyleSheet.create({
  wrapper: { padding: SPACING.xl },
  dialog: { maxHeight: '100%', borderRadius: RADIUS.sheet },
  content: { gap: SPACING.sm, padding: SPACING.xl },
  message: { marginBottom: SPACING.md },
})

export default ConfirmDialog
