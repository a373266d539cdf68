import { useDeferredValue, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import SearchField from '@/components/forms/SearchField'
import IconButton from '@/components/IconButton'
import { SPACING } from '@/config/theme.config'
import { MAX_SHARED_TEXT_LENGTH } from '@/domain/mapLinks/parseSharedText'
import { useColors } from '@/hooks/useColors'
import { useCurrentPosition } from '@/hooks/useCurrentPosition'
import { useLocale } from '@/hooks/useLocale'
import type { ScreenProps } from '@/navigation/routeTypes'
import MissingMapScreen from '../MissingMapScreen'
import { useIsMapReady } from '../useMapPackQuery'
import { useOriginFix } from '../useOriginFix'
import LinkFailureBanner from './LinkFailureBanner'
import SearchResults from './SearchResults'
import SearchSuggestions from './SearchSuggestions'

const FIELD_LABEL_KEYS = { destination: 'map.whereTo', start: 'map.whereFrom', place: 'map.findPlace' } as const

const MapSearchScreen = ({ route, navigation }: ScreenProps<'MapSearch'>): ReactElement => {
  const { target, query: initialQuery = '', linkFailure } = route.params
  const colors = useColors()
  const { t } = useLocale()
  const insets = useSafeAreaInsets()
  const isMapReady = useIsMapReady()
  const origin = useOriginFix(useCurrentPosition().fix)?.location ?? null
  const [text, setText] = useState(initialQuery)
  const query = useDeferredValue(text.trim())

  if (!isMapReady) {
    return <MissingMapScreen />
  }
  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      <View style={[styles.bar, { backgroundColor: colors.appBar, paddingTop: insets.top + SPACING.sm }]}>
        <IconButton icon="arrow-left" label={t('common.back')} color="onAppBar" onPress={navigation.goBack} />
        <View style={styles.fill}>
          <SearchField
            label={t(FIELD_LABEL_KEYS[target.role])}
            value={text}
            onChangeText={setText}
            autoFocus={initialQuery === ''}
            maxLength={MAX_SHARED_TEXT_LENGTH}
          />
        </View>
      </View>
      <KeyboardAwareScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
      >
        {linkFailure && text === initialQuery && <LinkFailureBanner status={linkFailure} />}
        {query === '' ? (
          <SearchSuggestions target={target} origin={origin} onSelectQuery={setText} />
        ) : (
          <SearchResults query={query} target={target} origin={origin} />
        )}
      </KeyboardAwareScrollView>
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 6,
    paddingRight: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  content: { gap: SPACING.md, padding: SPACING.lg },
})

export default MapSearchScreen
