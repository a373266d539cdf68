import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import AppText from '@/components/AppText'
import Icon from '@/components/Icon'
import Touchable from '@/components/Touchable'
import { SPACING } from '@/config/theme.config'
import { useColors } from '@/hooks/useColors'
import { useLocale } from '@/hooks/useLocale'
import { TABS } from './tabs'

/** Sizes each tab by its label, so that five Georgian labels fit a 320-point screen. */
const TabBar = ({ state, navigation, insets }: BottomTabBarProps): ReactElement => {
  const colors = useColors()
  const { t } = useLocale()
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: colors.surface, borderColor: colors.outline, paddingBottom: insets.bottom },
      ]}
    >
      {TABS.map(({ name, labelKey, icon }, index) => {
        const isSelected = index === state.index
        const color = isSelected ? 'primary' : 'textSecondary'
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.indicator, { backgroundColor: isSelected ? colors.primaryTint : colors.surface }]}>
              <Icon name={icon} color={color} />
            </View>
            <AppText
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1}
              style={styles.label}
            >
              {t(labelKey)}
            </AppText>
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
  indicator: { width: 52, height: 30, borderRadius: 15, alignItems: 'center', justifyContent: 'center' },
  label: { fontSize: 11, lineHeight: 15 },
})

export default TabBar
