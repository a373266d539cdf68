import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { RADIUS, SPACING, TOUCH_TARGET } from '@/config/theme.config'
import { useColors } from '@/hooks/useColors'
import AppText from './AppText'
import Icon, { type IconName } from './Icon'
import Touchable, { type TouchableProps } from './Touchable'

interface ChoiceChipProps extends TouchableProps {
  label: string
  isSelected?: boolean
  icon?: IconName
  trailingIcon?: IconName
}

const ChoiceChip = ({
  label,
  isSelected,
  icon,
  trailingIcon,
  style,
  ...touchableProps
}: ChoiceChipProps): ReactElement => {
  const colors = useColors()
  const contentColor = isSelected ? 'primary' : 'text'
  const chipColors = isSelected
    ? { backgroundColor: colors.primaryTint, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.outlineStrong }
  return (
    <Touchable {...touchableProps} style={[styles.chip, chipColors, style]}>
      {icon && <Icon name={icon} size={18} color={contentColor} />}
      <AppText variant={isSelected ? 'bodyStrong' : 'body'} color={contentColor} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={contentColor} />}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  chip: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
})

export default ChoiceChip
