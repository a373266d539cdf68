import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import ChoiceChip from '@/components/ChoiceChip'
import PickerSheet from '@/components/overlays/PickerSheet'
import { SPACING } from '@/config/theme.config'
import { LISTING_SORTS, type ListingSort, type MarketFilters } from '@/domain/market/marketFilters'
import { useLocale } from '@/hooks/useLocale'
import { describeFilters } from './describeFilters'

interface FilterChipsProps {
  filters: MarketFilters
  sort: ListingSort
  onEditFilters: () => void
  onChangeSort: (sort: ListingSort) => void
}

const FilterChips = ({ filters, sort, onEditFilters, onChangeSort }: FilterChipsProps): ReactElement => {
  const locale = useLocale()
  const { t } = locale
  const [isChoosingSort, setIsChoosingSort] = useState(false)

  return (
    <View style={styles.chips}>
      {describeFilters(locale, filters).map(({ label, isSet }) => (
        <ChoiceChip
          key={label}
          label={label}
          isSelected={isSet}
          trailingIcon={isSet ? undefined : 'menu-down'}
          onPress={onEditFilters}
        />
      ))}
      <ChoiceChip
        icon="sort"
        label={t(`market.${sort}`)}
        accessibilityHint={t('market.sort')}
        onPress={() => setIsChoosingSort(true)}
      />
      <PickerSheet
        label={t('market.sort')}
        options={LISTING_SORTS.map((value) => ({ value, label: t(`market.${value}`) }))}
        value={sort}
        isVisible={isChoosingSort}
        onChange={onChangeSort}
        onClose={() => setIsChoosingSort(false)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
})

export default FilterChips
