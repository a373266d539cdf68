import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import AppText from '@/components/AppText'
import Card from '@/components/Card'
import SectionHeader from '@/components/SectionHeader'
import StateCard from '@/components/states/StateCard'
import type { AuctionHistory } from '@/domain/auction/auctionHistory'
import { useLocale } from '@/hooks/useLocale'
import { useNow } from '@/hooks/useNow'
import DamageDiagram from './DamageDiagram'
import OdometerWarnings from './OdometerWarnings'
import SaleEntry from './SaleEntry'
import { useVinName } from './useVinName'

interface HistoryReportProps {
  history: AuctionHistory
}

const HistoryReport = ({ history }: HistoryReportProps): ReactElement => {
  const { t, formatRecentTime } = useLocale()
  const now = useNow()
  const { vin, records, fetchedAt } = history
  const name = useVinName(vin)

  return (
    <>
      <OdometerWarnings history={history} />
      <Card>
        <AppText variant="title">{name}</AppText>
        <AppText selectable style={styles.vin}>
          {vin}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('auction.checkedAt', { time: formatRecentTime(fetchedAt, now) })}
        </AppText>
        <DamageDiagram records={records} />
      </Card>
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

const styles = StyleSheet.create({
  vin: { letterSpacing: 0.5 },
})

export default HistoryReport
