import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { SPACING } from '@/config/theme.config'
import ChoiceChip from './ChoiceChip'
import type { SingleChoiceProps } from './Option'

const ChipGroup = <Value,>({ label, options, value, onChange }: SingleChoiceProps<Value>): ReactElement => (
  <View role="radiogroup" aria-label={label} style={styles.group}>
    {options.map((option) => {
      const isSelected = option.value === value
      return (
        <ChoiceChip
          key={option.label}
          role="radio"
          aria-checked={isSelected}
          label={option.label}
          isSelected={isSelected}
          icon={isSelected ? 'check' : undefined}
          onPress={() => onChange(option.value)}
        />
      )
    })}
  </View>
)

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
})

export default ChipGroup
