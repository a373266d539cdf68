import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { SPACING } from '@/config/theme.config'
import MarketTile from '../market/MarketTile'

const ToolGrid = (): ReactElement => (
  <View style={styles.grid}>
    <MarketTile />
  </View>
)

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
})

export default ToolGrid
