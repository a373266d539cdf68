import { useRef, useState, type ReactElement } from 'react'
import { Pressable, StyleSheet, TextInput, type TextInputProps } from 'react-native'
import { SPACING, TEXT_STYLES } from '@/config/theme.config'
import { useColors } from '@/hooks/useColors'
import AppText from '../AppText'
import FieldFrame, { type FieldProps } from './FieldFrame'

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  /** Shown in place of `trailing`. */
  unit?: string
  onBlur?: () => void
}

const TextField = ({ label, error, trailing, unit, style, onBlur, ...inputProps }: TextFieldProps): ReactElement => {
  const colors = useColors()
  const inputRef = useRef<TextInput>(null)
  const [isFocused, setIsFocused] = useState(false)

  const handleBlur = (): void => {
    setIsFocused(false)
    onBlur?.()
  }

  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => inputRef.current?.focus()}>
      <FieldFrame
        label={label}
        error={error}
        isFocused={isFocused}
        trailing={
          unit ? (
            <AppText color="textSecondary" style={styles.unit}>
              {unit}
            </AppText>
          ) : (
            trailing
          )
        }
      >
        <TextInput
          ref={inputRef}
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          returnKeyType={inputProps.multiline ? 'default' : 'done'}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, { color: colors.text }, style]}
          {...inputProps}
        />
      </FieldFrame>
    </Pressable>
  )
}

const { lineHeight, ...INPUT_FONT } = TEXT_STYLES.input

const styles = StyleSheet.create({
  input: { ...INPUT_FONT, minHeight: lineHeight, padding: 0, outlineWidth: 0, outlineStyle: 'solid' },
  unit: { paddingHorizontal: SPACING.sm },
})

export default TextField
