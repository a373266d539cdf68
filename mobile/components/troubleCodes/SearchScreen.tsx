import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { SPACING } from '@/config/theme.config'
import SearchField from '../forms/SearchField'
import ScreenFrame, { type ScreenFrameProps } from '../layout/ScreenFrame'

interface SearchScreenProps extends ScreenFrameProps {
  searchLabel: string
  query: string
  onChangeQuery: (query: string) => void
}

/** A screen whose search field stays in place above its list. */
const SearchScreen = ({
  searchLabel,
  query,
  onChangeQuery,
  children,
  ...frameProps
}: SearchScreenProps): ReactElement => (
  <ScreenFrame {...frameProps}>
    <View style={styles.search}>
      <SearchField label={searchLabel} value={query} onChangeText={onChangeQuery} />
    </View>
    {children}
  </ScreenFrame>
)

const styles = StyleSheet.create({
  search: { padding: SPACING.lg, paddingBottom: SPACING.xs },
})

export default SearchScreen
