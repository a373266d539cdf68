import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import ToolTile from '@/components/ToolTile'
import { SPACING } from '@/config/theme.config'
import { useStores } from '@/context/RuntimeContext'
import { useLocale } from '@/hooks/useLocale'
import { usePaidFeatureLink } from '@/hooks/usePaidFeatureLink'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useCustomsLink } from '../customs/useCustomsLink'
import { useQrCards } from '../qrCard/useQrCard'

const ToolGrid = (): ReactElement => {
  const { t } = useLocale()
  const navigation = useAppNavigation()
  const { auction, parking } = useStores()
  const hasParkingSpot = useStore(parking, (state) => state.spot !== null)
  const hasAuctionHistories = useStore(auction, (state) => state.histories.length > 0)
  const hasQrCards = useQrCards().length > 0

  const parkingLink = usePaidFeatureLink('parking', () => navigation.navigate('Parking'), hasParkingSpot)
  const customsLink = useCustomsLink()
  const marketLink = usePaidFeatureLink('marketSearch', () => navigation.navigate('Market'))
  const walletLink = usePaidFeatureLink('wallet', () => navigation.navigate('Wallet'))
  const priceHistoryLink = usePaidFeatureLink('priceHistory', () => navigation.navigate('PriceHistory'))
  const qrCardLink = usePaidFeatureLink('qrCard', () => navigation.navigate('QrCard'), hasQrCards)
  const auctionLink = usePaidFeatureLink(
    'auctionHistory',
    () => navigation.navigate('AuctionLookup'),
    hasAuctionHistories,
  )
  const symptomsLink = usePaidFeatureLink('symptoms', () => navigation.navigate('Symptoms'))

  return (
    <View style={styles.grid}>
      <ToolTile label={t('parking.title')} icon="parking" {...parkingLink} />
      <ToolTile label={t('troubleCodes.tile')} icon="text-search" onPress={() => navigation.navigate('CodeLookup')} />
      <ToolTile label={t('customs.title')} icon="calculator-variant-outline" {...customsLink} />
      <ToolTile label={t('market.title')} icon="car-search-outline" {...marketLink} />
      <ToolTile label={t('wallet.title')} icon="wallet-outline" {...walletLink} />
      <ToolTile label={t('priceHistory.tile')} icon="chart-line" {...priceHistoryLink} />
      <ToolTile label={t('qrCard.title')} icon="qrcode" {...qrCardLink} />
      <ToolTile label={t('auction.tile')} icon="gavel" {...auctionLink} />
      <ToolTile label={t('symptoms.tile')} icon="ear-hearing" {...symptomsLink} />
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
})

export default ToolGrid
