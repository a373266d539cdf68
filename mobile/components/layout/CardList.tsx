import { FlashList, type FlashListProps } from '@shopify/flash-list'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { SPACING } from '@/config/theme.config'
import { useBottomInset } from './useBottomInset'
import { useRefreshControl } from './useRefreshControl'

interface CardListProps<Item> extends Pick<FlashListProps<Item>, 'data' | 'keyExtractor' | 'onEndReached'> {
  renderCard: (item: Item) => ReactElement
  header?: ReactNode
  footer?: ReactNode
  onRefresh?: () => Promise<unknown>
}

/** A recycling list of cards, spaced like a ScrollScreen. It is the body of a ScreenFrame. */
const CardList = <Item,>({
  renderCard,
  header,
  footer,
  onRefresh,
  ...listProps
}: CardListProps<Item>): ReactElement => {
  const bottomInset = useBottomInset()
  const refreshControl = useRefreshControl(onRefresh)
  return (
    <FlashList
      {...listProps}
      renderItem={({ item }) => <View style={styles.block}>{renderCard(item)}</View>}
      ListHeaderComponent={header ? <View style={styles.block}>{header}</View> : null}
      ListFooterComponent={footer ? <View style={styles.block}>{footer}</View> : null}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ padding: SPACING.lg, paddingBottom: bottomInset + SPACING.xs }}
    />
  )
}

const styles = StyleSheet.create({
  block: { gap: SPACING.md, paddingBottom: SPACING.md },
})

export default CardList
