import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { RADIUS, SPACING, TOUCH_TARGET } from '@/config/theme.config'
import { useColors, useIsDarkMode } from '@/hooks/useColors'
import AppText from './AppText'
import type { SingleChoiceProps } from './Option'
import Touchable from './Touchable'

const SegmentedControl = <Value,>({ label, options, value, onChange }: SingleChoiceProps<Value>): ReactElement => {
  const colors = useColors()
  const selectedStyle = { backgroundColor: useIsDarkMode() ? colors.outlineStrong : colors.surface }
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: colors.surfaceMuted }]}>
      {options.map((option) => {
        const isSelected = option.value === value
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && selectedStyle]}
          >
            <AppText
              variant={isSelected ? 'bodyStrong' : 'body'}
              color={isSelected ? 'text' : 'textSecondary'}
              isCentered
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: 3, borderRadius: RADIUS.control },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.control - 2,
  },
  label: { fontSize: 14, lineHeight: 18 },
})

export default SegmentedControl
