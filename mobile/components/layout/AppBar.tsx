import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { SPACING } from '@/config/theme.config'
import { useColors } from '@/hooks/useColors'
import { useLocale } from '@/hooks/useLocale'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import AppText from '../AppText'
import IconButton from '../IconButton'
import { useIsTabScreen } from './useBottomInset'

export interface AppBarProps {
  title: string
  /** Controls at the end of the bar, usually IconButtons with `color="onAppBar"`. */
  actions?: ReactNode
}

/** A larger title leaves no room for the actions beside a long Georgian word. */
const MAX_TITLE_FONT_SCALE = 1.1

const AppBar = ({ title, actions }: AppBarProps): ReactElement => {
  const colors = useColors()
  const { t } = useLocale()
  const navigation = useAppNavigation()
  const isTabScreen = useIsTabScreen()
  const insets = useSafeAreaInsets()

  return (
    <View style={{ backgroundColor: colors.appBar, paddingTop: insets.top }}>
      <View style={[styles.bar, isTabScreen && styles.tabScreenBar]}>
        {!isTabScreen && (
          <IconButton icon="arrow-left" label={t('common.back')} color="onAppBar" onPress={navigation.goBack} />
        )}
        <AppText
          role="heading"
          variant={isTabScreen ? 'title' : 'heading'}
          color="onAppBar"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
        {actions}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 6 },
  tabScreenBar: { paddingLeft: SPACING.md },
  title: { flex: 1, margin: SPACING.xs },
})

export default AppBar
