import type { ReactElement } from 'react'
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native'
import { CONTROL_HEIGHT, FONTS, RADIUS, SPACING, TEXT_STYLES } from '@/config/theme.config'
import { useColors } from '@/hooks/useColors'
import { useLocale } from '@/hooks/useLocale'
import Icon from '../Icon'
import IconButton from '../IconButton'

interface SearchFieldProps extends TextInputProps {
  /** The placeholder, also read by screen readers. */
  label: string
  value: string
  onChangeText: (text: string) => void
}

const MAX_QUERY_LENGTH = 60

const SearchField = ({ label, ...inputProps }: SearchFieldProps): ReactElement => {
  const colors = useColors()
  const { t } = useLocale()
  return (
    <View style={[styles.field, { backgroundColor: colors.surface, borderColor: colors.outlineStrong }]}>
      <Icon name="magnify" color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        autoCorrect={false}
        maxLength={MAX_QUERY_LENGTH}
        returnKeyType="search"
        style={[styles.input, { color: colors.text }]}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton icon="close-circle" label={t('common.clearText')} onPress={() => inputProps.onChangeText('')} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2,
    fontFamily: FONTS.regular,
    fontSize: TEXT_STYLES.input.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
})

export default SearchField
