import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import ListRow from '@/components/ListRow'
import { useStores } from '@/context/RuntimeContext'
import type { Vehicle } from '@/domain/vehicle/vehicle'
import { useLocale } from '@/hooks/useLocale'
import { usePaidFeatureLink } from '@/hooks/usePaidFeatureLink'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { describeRecordCount } from './describeHistory'

interface VehicleAuctionRowProps {
  vehicle: Vehicle
}

const VehicleAuctionRow = ({ vehicle: { vin, frameNo } }: VehicleAuctionRowProps): ReactElement => {
  const { t } = useLocale()
  const navigation = useAppNavigation()
  const history = useStore(useStores().auction, (state) => state.histories.find((entry) => entry.vin === vin))
  const openHistory = (): void =>
    vin
      ? navigation.navigate('AuctionHistory', { vin })
      : navigation.navigate('AuctionLookup', { identifier: frameNo ?? '' })
  const link = usePaidFeatureLink('auctionHistory', openHistory, history !== undefined)

  return (
    <ListRow
      icon="gavel"
      title={t('auction.title')}
      subtitle={history ? describeRecordCount(t, history) : t('auction.rowHint')}
      {...link}
    />
  )
}

export default VehicleAuctionRow
