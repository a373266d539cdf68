import type { ReactElement } from 'react'
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native'

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>
  onPress?: () => void
}

/** The base of every control: a Pressable with the button role and with pressed and disabled looks. */
const Touchable = ({ style, disabled, onPress, ...pressableProps }: TouchableProps): ReactElement => (
  <Pressable
    role="button"
    disabled={disabled}
    onPress={() => onPress?.()}
    style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    {...pressableProps}
  />
)

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.5 },
})

export default Touchable
