import type { ReactElement } from 'react'
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native'
import ChoiceChip from '@/components/ChoiceChip'
import { SPACING } from '@/config/theme.config'
import { NEARBY_CATEGORIES, type NearbyCategory } from '@/domain/mapSearch/categories'
import { useLocale } from '@/hooks/useLocale'
import { CATEGORY_BADGES } from './appearance'

interface CategoryChipsProps {
  selectedCategory?: NearbyCategory | null
  onPress: (category: NearbyCategory) => void
  style: StyleProp<ViewStyle>
}

const CategoryChips = ({ selectedCategory, onPress, style }: CategoryChipsProps): ReactElement => {
  const { t } = useLocale()
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={style}
      contentContainerStyle={styles.chips}
    >
      {NEARBY_CATEGORIES.map((category) => (
        <ChoiceChip
          key={category}
          aria-expanded={category === selectedCategory}
          label={t(`mapCategories.${category}`)}
          icon={CATEGORY_BADGES[category].icon}
          isSelected={category === selectedCategory}
          onPress={() => onPress(category)}
        />
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
})

export default CategoryChips
