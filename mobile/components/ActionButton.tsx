import type { ReactElement } from 'react'
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native'
import { CONTROL_HEIGHT, RADIUS, SPACING, type ColorName } from '@/config/theme.config'
import { useColors } from '@/hooks/useColors'
import { useIsLargeText } from '@/hooks/useIsLargeText'
import AppText from './AppText'
import Icon, { type IconName } from './Icon'
import Touchable from './Touchable'

type ButtonVariant = 'filled' | 'outlined' | 'danger' | 'dangerOutlined'

export interface ActionButtonProps {
  label: string
  onPress: () => void
  variant?: ButtonVariant
  icon?: IconName
  isBusy?: boolean
  isDisabled?: boolean
  style?: StyleProp<ViewStyle>
}

const VARIANT_COLORS: Record<ButtonVariant, { background: ColorName; border: ColorName; content: ColorName }> = {
  filled: { background: 'primary', border: 'primary', content: 'onPrimary' },
  outlined: { background: 'surface', border: 'outlineStrong', content: 'primary' },
  danger: { background: 'danger', border: 'danger', content: 'onPrimary' },
  dangerOutlined: { background: 'surface', border: 'outlineStrong', content: 'danger' },
}

const ActionButton = ({
  label,
  onPress,
  variant = 'filled',
  icon,
  isBusy,
  isDisabled,
  style,
}: ActionButtonProps): ReactElement => {
  const colors = useColors()
  const isLargeText = useIsLargeText()
  const { background, border, content } = VARIANT_COLORS[variant]
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors[background], borderColor: colors[border] }, style]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[content]} />
      ) : (
        icon && !isLargeText && <Icon name={icon} color={content} size={22} />
      )}
      <AppText variant="subheading" color={content} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
})

export default ActionButton
