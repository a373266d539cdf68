import { useContext, type ReactElement } from 'react'
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native'
import { SwipeContext } from '@/context/SwipeContext'

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>
  onPress?: () => void
}

/** The base of every control: a Pressable with the button role and with pressed and disabled looks. */
const Touchable = ({ style, disabled, onPress, ...pressableProps }: TouchableProps): ReactElement => {
  const isSwiping = useContext(SwipeContext)
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={isSwiping ? undefined : () => onPress?.()}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  )
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.5 },
})

export default Touchable
