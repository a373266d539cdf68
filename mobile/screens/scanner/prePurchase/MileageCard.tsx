import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import AppText from '@/components/AppText'
import Banner from '@/components/Banner'
import Card from '@/components/Card'
import { SPACING } from '@/config/theme.config'
import type { ListingClaims } from '@/domain/obd/scan'
import { compareMileage, type MileageComparison } from '@/domain/obd/verdict/prePurchase'
import { convertMileage } from '@/domain/vehicle/mileage'
import { useLocale } from '@/hooks/useLocale'
import MileageBar from './MileageBar'

interface MileageCardProps {
  odometerKm: number
  claims: ListingClaims
}

/** Shows every mileage in the listing's unit. */
const MileageCard = ({ odometerKm, claims: { listingMileage, listingUnit } }: MileageCardProps): ReactElement => {
  const { t, formatMileage, formatNumber } = useLocale()
  const formatKm = (distanceKm: number, unit = listingUnit): string =>
    formatMileage(convertMileage(distanceKm, 'km', unit), unit)

  const renderComparison = (comparison: MileageComparison): ReactElement => {
    const { listingKm, differenceKm, differenceRatio, hasWarning, isLikelyUnitMixUp } = comparison
    const maximumKm = Math.max(odometerKm, listingKm)
    const warningKey = differenceKm > 0 ? 'scanner.mileageHigher' : 'scanner.mileageLower'
    const message = t(hasWarning ? warningKey : 'scanner.mileageMatches', {
      difference: formatKm(Math.abs(differenceKm)),
      percentage: `${formatNumber(differenceRatio * 100)}%`,
    })
    return (
      <>
        <MileageBar
          label={t('scanner.car')}
          value={formatKm(odometerKm)}
          fraction={odometerKm / maximumKm}
          color="brand"
        />
        <MileageBar
          label={t('scanner.listing')}
          value={formatKm(listingKm)}
          fraction={listingKm / maximumKm}
          color="textSecondary"
        />
        <Banner tone={hasWarning ? 'danger' : 'success'} message={message} />
        {isLikelyUnitMixUp && <Banner tone="info" icon="swap-horizontal" message={t(`scanner.mixUp_${listingUnit}`)} />}
      </>
    )
  }

  return (
    <Card style={styles.card}>
      <View>
        <AppText variant="caption" color="textSecondary">
          {t('scanner.odometer')}
        </AppText>
        <AppText variant="figure">{formatKm(odometerKm)}</AppText>
        <AppText color="textSecondary">{formatKm(odometerKm, listingUnit === 'km' ? 'mi' : 'km')}</AppText>
      </View>
      {listingMileage !== null && renderComparison(compareMileage(odometerKm, listingMileage, listingUnit))}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
})

export default MileageCard
