import { useState, type ReactElement } from 'react'
import { FlatList, StyleSheet } from 'react-native'
import { CONTROL_HEIGHT, SPACING } from '@/config/theme.config'
import { filterByQuery } from '@/domain/text/filterByQuery'
import { useColors } from '@/hooks/useColors'
import { useLocale } from '@/hooks/useLocale'
import AppText from '../AppText'
import SearchField from '../forms/SearchField'
import Icon from '../Icon'
import type { Option, SingleChoiceProps } from '../Option'
import Touchable from '../Touchable'

export interface OptionListProps<Value> extends SingleChoiceProps<Value> {
  isSearchable?: boolean
  /** Offers the search text itself as the last option. */
  createCustomValue?: (text: string) => Value
}

const OptionList = <Value,>({
  label,
  options,
  value,
  onChange,
  isSearchable,
  createCustomValue,
}: OptionListProps<Value>): ReactElement => {
  const colors = useColors()
  const { t } = useLocale()
  const [query, setQuery] = useState('')

  const text = query.trim()
  const visibleOptions = filterByQuery(options, text, (option) => option.label)
  const isListed = visibleOptions.some((option) => option.label.toLowerCase() === text.toLowerCase())
  if (createCustomValue && text && !isListed) {
    visibleOptions.push({ value: createCustomValue(text), label: t('common.useTypedText', { text }) })
  }

  const renderOption = ({ item }: { item: Option<Value> }): ReactElement => {
    const isSelected = item.value === value
    return (
      <Touchable
        role="radio"
        aria-checked={isSelected}
        onPress={() => onChange(item.value)}
        style={[styles.option, { borderColor: colors.outline }]}
      >
        <AppText variant="input" color={isSelected ? 'primary' : 'text'} style={styles.label}>
          {item.label}
        </AppText>
        {isSelected && <Icon name="check" color="primary" />}
      </Touchable>
    )
  }

  return (
    <>
      {isSearchable && <SearchField label={t('common.search')} value={query} onChangeText={setQuery} />}
      <FlatList
        role="radiogroup"
        aria-label={label}
        data={visibleOptions}
        renderItem={renderOption}
        initialNumToRender={20}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          text ? (
            <AppText color="textSecondary" isCentered style={styles.empty}>
              {t('common.noMatches')}
            </AppText>
          ) : null
        }
      />
    </>
  )
}

const styles = StyleSheet.create({
  option: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
  },
  label: { flex: 1 },
  empty: { padding: SPACING.xl },
})

export default OptionList
