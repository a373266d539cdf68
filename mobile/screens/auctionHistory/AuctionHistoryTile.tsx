import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import ToolTile from '@/components/ToolTile'
import { useStores } from '@/context/RuntimeContext'
import { useLocale } from '@/hooks/useLocale'
import { usePaidFeatureLink } from '@/hooks/usePaidFeatureLink'
import { useAppNavigation } from '@/navigation/useAppNavigation'

const AuctionHistoryTile = (): ReactElement => {
  const { t } = useLocale()
  const navigation = useAppNavigation()
  const hasHistories = useStore(useStores().auction, (state) => state.histories.length > 0)
  const link = usePaidFeatureLink('auctionHistory', () => navigation.navigate('AuctionLookup'), hasHistories)
  return <ToolTile label={t('auction.tile')} icon="gavel" {...link} />
}

export default AuctionHistoryTile
