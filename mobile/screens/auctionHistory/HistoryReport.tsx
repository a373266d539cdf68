import type { ReactElement } from 'react'
import { View } from 'react-native'
import SectionHeader from '@/components/SectionHeader'
import StateCard from '@/components/states/StateCard'
import type { AuctionHistory } from '@/domain/auction/auctionHistory'
import { useLocale } from '@/hooks/useLocale'
import DamageDiagram from './DamageDiagram'
import OdometerWarnings from './OdometerWarnings'
import SaleEntry from './SaleEntry'

interface HistoryReportProps {
  history: AuctionHistory
}

const HistoryReport = ({ history }: HistoryReportProps): ReactElement => {
  const { t } = useLocale()
  const { records } = history

  return (
    <>
      <OdometerWarnings history={history} />
      <DamageDiagram records={records} />
      {records.length === 0 ? (
        <StateCard
          icon="help-circle-outline"
          tone="neutral"
          title={t('auction.emptyTitle')}
          message={t('auction.emptyMessage')}
        />
      ) : (
        <>
          <SectionHeader title={t('auction.sales')} />
          <View>
            {records.map((record) => (
              <SaleEntry key={record.saleDate} record={record} />
            ))}
          </View>
        </>
      )}
    </>
  )
}

export default HistoryReport
