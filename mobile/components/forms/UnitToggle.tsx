import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { TOUCH_TARGET } from '@/config/theme.config'
import StatusChip from '../StatusChip'
import Touchable from '../Touchable'

interface UnitToggleProps {
  unitLabel: string
  /** Tells screen reader users what a press does. */
  hint: string
  onPress: () => void
}

/** The `trailing` control of a TextField whose value has one of two units. */
const UnitToggle = ({ unitLabel, hint, onPress }: UnitToggleProps): ReactElement => (
  <Touchable accessibilityHint={hint} onPress={onPress} style={styles.toggle}>
    <StatusChip tone="primary" label={unitLabel} />
  </Touchable>
)

const styles = StyleSheet.create({
  toggle: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
})

export default UnitToggle
