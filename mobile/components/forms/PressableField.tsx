import type { ReactElement } from 'react'
import { Keyboard } from 'react-native'
import AppText from '../AppText'
import Icon, { type IconName } from '../Icon'
import Touchable from '../Touchable'
import FieldFrame from './FieldFrame'

interface PressableFieldProps {
  label: string
  /** The current value; empty when there is none. */
  text: string
  error?: string
  icon?: IconName
  isDisabled?: boolean
  onPress: () => void
}

/** A field whose value is chosen in a sheet or a system dialog. */
const PressableField = ({
  label,
  text,
  error,
  icon = 'menu-down',
  isDisabled,
  onPress,
}: PressableFieldProps): ReactElement => {
  const handlePress = (): void => {
    Keyboard.dismiss()
    onPress()
  }
  return (
    <Touchable disabled={isDisabled} onPress={handlePress}>
      <FieldFrame label={label} error={error} trailing={<Icon name={icon} />}>
        <AppText variant="input" numberOfLines={2}>
          {text || '\u00A0'}
        </AppText>
      </FieldFrame>
    </Touchable>
  )
}

export default PressableField
