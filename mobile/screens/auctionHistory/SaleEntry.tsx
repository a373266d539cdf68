import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import AppText from '@/components/AppText'
import DetailRow from '@/components/DetailRow'
import ListCard from '@/components/ListCard'
import { SPACING } from '@/config/theme.config'
import type { AuctionRecord } from '@/domain/auction/auctionHistory'
import { convertMileage } from '@/domain/vehicle/mileage'
import { useColors } from '@/hooks/useColors'
import { useLocale } from '@/hooks/useLocale'
import { formatUsd } from '@/lang/formatMoney'
import { joinCaption } from '@/lang/locale'
import { describeDamage, describeTitle } from './describeHistory'

interface SaleEntryProps {
  record: AuctionRecord
}

/** One sale on the timeline. */
const SaleEntry = ({ record }: SaleEntryProps): ReactElement => {
  const colors = useColors()
  const locale = useLocale()
  const { t, formatDate, formatMileage } = locale
  const { primaryDamage, secondaryDamage, odometerMiles, title, priceUsd } = record

  return (
    <View style={styles.entry}>
      <View style={styles.track}>
        <View style={[styles.dot, { backgroundColor: colors.brand }]} />
        <View style={[styles.line, { backgroundColor: colors.outlineStrong }]} />
      </View>
      <View style={styles.content}>
        <AppText variant="bodyStrong">{joinCaption(formatDate(record.saleDate), record.auction)}</AppText>
        <ListCard>
          <DetailRow
            label={t('auction.primaryDamage')}
            value={primaryDamage ? describeDamage(t, primaryDamage) : t('auction.notStated')}
          />
          {secondaryDamage !== null && (
            <DetailRow label={t('auction.secondaryDamage')} value={describeDamage(t, secondaryDamage)} />
          )}
          {odometerMiles !== null && (
            <DetailRow
              label={t('auction.odometer')}
              value={joinCaption(
                formatMileage(odometerMiles, 'mi'),
                formatMileage(convertMileage(odometerMiles, 'mi', 'km'), 'km'),
              )}
            />
          )}
          {title !== null && <DetailRow label={t('auction.titleDocument')} value={describeTitle(t, title)} />}
          {priceUsd !== null && <DetailRow label={t('auction.price')} value={formatUsd(locale, priceUsd)} />}
        </ListCard>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: SPACING.sm },
  track: { alignItems: 'center', gap: SPACING.xs, paddingTop: SPACING.xs },
  dot: { width: 12, height: 12, borderRadius: 6 },
  line: { flex: 1, width: 2 },
  content: { flex: 1, gap: SPACING.sm, paddingBottom: SPACING.lg },
})

export default SaleEntry
