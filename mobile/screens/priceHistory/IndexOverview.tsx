import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import AppText from '@/components/AppText'
import Card from '@/components/Card'
import DetailRow from '@/components/DetailRow'
import ListCard from '@/components/ListCard'
import SegmentedControl from '@/components/SegmentedControl'
import { SPACING } from '@/config/theme.config'
import {
  INDEX_RANGES,
  selectIndexRange,
  summarizeIndex,
  type IndexPoint,
  type IndexRange,
} from '@/domain/priceIndex/priceIndex'
import { useLocale } from '@/hooks/useLocale'
import { joinCaption } from '@/lang/locale'
import IndexChart from './IndexChart'

interface IndexOverviewProps {
  allPoints: IndexPoint[]
}

const IndexOverview = ({ allPoints }: IndexOverviewProps): ReactElement => {
  const { t, formatDate, formatNumber } = useLocale()
  const [range, setRange] = useState<IndexRange>('all')
  const points = selectIndexRange(allPoints, range)
  const { first, last, lowest, highest, changePercent } = summarizeIndex(points)

  const formatMonth = ({ month }: IndexPoint): string => formatDate(month, 'LLL yyyy')
  const formatPoint = (point: IndexPoint): string => joinCaption(formatMonth(point), formatNumber(point.value, 1))
  const change = `${changePercent < 0 ? '−' : '+'}${formatNumber(Math.abs(changePercent), 1)}%`

  return (
    <>
      <Card style={styles.card}>
        <SegmentedControl
          label={t('priceHistory.range')}
          options={INDEX_RANGES.map((value) => ({ value, label: t(`priceHistory.${value}`) }))}
          value={range}
          onChange={setRange}
        />
        <View>
          <AppText variant="caption" color="textSecondary">
            {t('priceHistory.heading')}
          </AppText>
          <AppText variant="figure">{change}</AppText>
          <AppText variant="caption" color="textSecondary">{`${formatMonth(first)} – ${formatMonth(last)}`}</AppText>
        </View>
        <IndexChart
          key={range}
          points={points}
          formatPoint={formatPoint}
          summary={t('priceHistory.summary', { first: formatPoint(first), last: formatPoint(last), change })}
        />
      </Card>
      <ListCard>
        <DetailRow label={t('priceHistory.latest')} value={formatPoint(last)} />
        <DetailRow label={t('priceHistory.highest')} value={formatPoint(highest)} />
        <DetailRow label={t('priceHistory.lowest')} value={formatPoint(lowest)} />
      </ListCard>
      <AppText variant="caption" color="textSecondary">
        {t('priceHistory.note')}
      </AppText>
    </>
  )
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
})

export default IndexOverview
