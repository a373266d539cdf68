import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import ChoiceChip from '@/components/ChoiceChip'
import SectionHeader from '@/components/SectionHeader'
import { SPACING } from '@/config/theme.config'
import { NEARBY_CATEGORIES } from '@/domain/mapSearch/categories'
import { useLocale } from '@/hooks/useLocale'
import { CATEGORY_BADGES } from '../appearance'

interface CategorySuggestionsProps {
  onSelectQuery: (query: string) => void
}

/** Each label is a search keyword of its category. */
const CategorySuggestions = ({ onSelectQuery }: CategorySuggestionsProps): ReactElement => {
  const { t } = useLocale()
  return (
    <>
      <SectionHeader title={t('map.nearestFirst')} />
      <View style={styles.chips}>
        {NEARBY_CATEGORIES.map((category) => {
          const label = t(`mapCategories.${category}`)
          return (
            <ChoiceChip
              key={category}
              label={label}
              icon={CATEGORY_BADGES[category].icon}
              onPress={() => onSelectQuery(label)}
            />
          )
        })}
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
})

export default CategorySuggestions
