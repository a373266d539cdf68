import type { ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import ChoiceChip from '@/components/ChoiceChip'
import { SPACING } from '@/config/theme.config'
import { NEARBY_CATEGORIES, type NearbyCategory } from '@/domain/mapSearch/categories'
import { useLocale } from '@/hooks/useLocale'
import { CATEGORY_BADGES } from '../appearance'

interface CategoryChipsProps {
  selectedCategory: NearbyCategory | null
  /** Called with null when the selected chip is pressed again. */
  onChange: (category: NearbyCategory | null) => void
}

const CategoryChips = ({ selectedCategory, onChange }: CategoryChipsProps): ReactElement => {
  const { t } = useLocale()
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
      {NEARBY_CATEGORIES.map((category) => {
        const isSelected = category === selectedCategory
        return (
          <ChoiceChip
            key={category}
            aria-expanded={isSelected}
            label={t(`mapCategories.${category}`)}
            icon={CATEGORY_BADGES[category].icon}
            isSelected={isSelected}
            onPress={() => onChange(isSelected ? null : category)}
          />
        )
      })}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
})

export default CategoryChips
