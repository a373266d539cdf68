import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Card from './Card'

interface ListCardProps {
  children: ReactNode
}

/** A card of ListRow or DetailRow items. Each row draws a divider above itself, and the card clips the first one. */
const ListCard = ({ children }: ListCardProps): ReactElement => (
  <Card style={styles.card}>
    <View style={styles.rows}>{children}</View>
  </Card>
)

const styles = StyleSheet.create({
  card: { paddingVertical: 0, overflow: 'hidden' },
  rows: { marginTop: -1 },
})

export default ListCard
