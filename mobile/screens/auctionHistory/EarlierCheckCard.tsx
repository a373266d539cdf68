import type { ReactElement } from 'react'
import ListCard from '@/components/ListCard'
import ListRow from '@/components/ListRow'
import type { AuctionHistory } from '@/domain/auction/auctionHistory'
import { useLocale } from '@/hooks/useLocale'
import { describeRecordCount } from './describeHistory'
import { useVinName } from './useVinName'

interface EarlierCheckCardProps {
  history: AuctionHistory
  onPress: () => void
}

const EarlierCheckCard = ({ history, onPress }: EarlierCheckCardProps): ReactElement => {
  const { t } = useLocale()
  const name = useVinName(history.vin)
  return (
    <ListCard>
      <ListRow title={name} subtitle={`${history.vin}\n${describeRecordCount(t, history)}`} onPress={onPress} />
    </ListCard>
  )
}

export default EarlierCheckCard
