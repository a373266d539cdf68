import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { TOUCH_TARGET, type ColorName } from '@/config/theme.config'
import AppText from './AppText'
import Touchable from './Touchable'

export interface TextButtonProps {
  label: string
  onPress: () => void
  color?: ColorName
  isDisabled?: boolean
}

const TextButton = ({ label, onPress, color = 'primary', isDisabled }: TextButtonProps): ReactElement => (
  <Touchable onPress={onPress} disabled={isDisabled} style={styles.button}>
    <AppText variant="bodyStrong" color={color}>
      {label}
    </AppText>
  </Touchable>
)

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 10,
  },
})

export default TextButton
