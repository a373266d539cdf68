import type { ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import ChoiceChip from '@/components/ChoiceChip'
import { SPACING } from '@/config/theme.config'
import type { MarketFilters } from '@/domain/market/marketFilters'
import { useLocale } from '@/hooks/useLocale'
import { describeFilters } from './describeFilters'

interface FilterChipsProps {
  filters: MarketFilters
  onEditFilters: () => void
}

const FilterChips = ({ filters, onEditFilters }: FilterChipsProps): ReactElement => {
  const locale = useLocale()
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {describeFilters(locale, filters).map(({ label, isSet }) => (
        <ChoiceChip
          key={label}
          label={label}
          isSelected={isSet}
          trailingIcon={isSet ? undefined : 'menu-down'}
          onPress={onEditFilters}
        />
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -SPACING.lg },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
})

export default FilterChips
