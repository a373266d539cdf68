import type { ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { RADIUS, SPACING } from '@/config/theme.config'
import { useColors } from '@/hooks/useColors'
import { useLocale } from '@/hooks/useLocale'
import ActionButton from '../ActionButton'
import AppText from '../AppText'
import Overlay from './Overlay'
import { useOverlayTransition } from './useOverlayTransition'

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
}: ConfirmDialogProps): ReactElement | null => {
  const colors = useColors()
  const { t } = useLocale()
  const insets = useSafeAreaInsets()
  const paddingVertical = Math.max(insets.top, insets.bottom) + SPACING.lg
  const { isMounted, progress } = useOverlayTransition(isVisible)
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }))

  if (!isMounted) {
    return null
  }

  return (
    <Overlay
      isVisible={isVisible}
      progress={progress}
      onDismiss={onCancel}
      style={[styles.overlay, { paddingVertical }]}
    >
      <Animated.View style={[styles.dialog, { backgroundColor: colors.surface }, fadeStyle]}>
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
      </Animated.View>
    </Overlay>
  )
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'center', paddingHorizontal: SPACING.xl },
  dialog: { flexShrink: 1, borderRadius: RADIUS.sheet },
  content: { gap: SPACING.sm, padding: SPACING.xl },
  message: { marginBottom: SPACING.md },
})

export default ConfirmDialog
