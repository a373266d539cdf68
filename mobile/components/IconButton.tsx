import type { ReactElement } from 'react'
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native'
import { TOUCH_TARGET, type ColorName } from '@/config/theme.config'
import Icon, { type IconName } from './Icon'
import Touchable from './Touchable'

interface IconButtonProps {
  icon: IconName
  /** Read by screen readers. */
  label: string
  onPress: () => void
  color?: ColorName
  isDisabled?: boolean
  style?: StyleProp<ViewStyle>
}

const IconButton = ({
  icon,
  label,
  onPress,
  color = 'textSecondary',
  isDisabled,
  style,
}: IconButtonProps): ReactElement => (
  <Touchable aria-label={label} onPress={onPress} disabled={isDisabled} style={[styles.button, style]}>
    <Icon name={icon} color={color} />
  </Touchable>
)

const styles = StyleSheet.create({
  button: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
})

export default IconButton
