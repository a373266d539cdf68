import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { SPACING } from '@/config/theme.config'
import MarketTile from '../market/MarketTile'
import ParkingTile from '../parking/ParkingTile'
import CodeLookupTile from '../troubleCodes/CodeLookupTile'
import CustomsTile from '../customs/CustomsTile'
import WalletTile from '../wallet/WalletTile'
import PriceHistoryTile from '../priceHistory/PriceHistoryTile'
import QrCardTile from '../qrCard/QrCardTile'
import AuctionHistoryTile from '../auctionHistory/AuctionHistoryTile'
import SymptomsTile from '../symptoms/SymptomsTile'

const ToolGrid = (): ReactElement => (
  <View style={styles.grid}>
    <ParkingTile />
    <CodeLookupTile />
    <CustomsTile />
    <MarketTile />
    <WalletTile />
    <PriceHistoryTile />
    <QrCardTile />
    <AuctionHistoryTile />
    <SymptomsTile />
  </View>
)

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
})

export default ToolGrid
