import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { SPACING, TOUCH_TARGET, type ColorName } from '@/config/theme.config'
import AppText from './AppText'
import Touchable from './Touchable'

export interface TextButtonProps {
  label: string
  onPress: () => void
  color?: ColorName
  isDisabled?: boolean
}

/** Makes a short label wide enough to tap without moving it off the edge of the text around it. */
const HIT_SLOP = { left: SPACING.md, right: SPACING.md }

const TextButton = ({ label, onPress, color = 'primary', isDisabled }: TextButtonProps): ReactElement => (
  <Touchable onPress={onPress} disabled={isDisabled} hitSlop={HIT_SLOP} style={styles.button}>
    <AppText variant="bodyStrong" color={color}>
      {label}
    </AppText>
  </Touchable>
)

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 10,
  },
})

export default TextButton
