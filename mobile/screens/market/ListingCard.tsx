import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import AppText from '@/components/AppText'
import Card from '@/components/Card'
import Icon from '@/components/Icon'
import StatusChip, { type StatusChipProps } from '@/components/StatusChip'
import { SPACING } from '@/config/theme.config'
import { useDependencies } from '@/context/RuntimeContext'
import { getMedianDifferencePercent } from '@/domain/market/marketFilters'
import { convertMileage } from '@/domain/vehicle/mileage'
import { getVehicleName } from '@/domain/vehicle/vehicle'
import { useAsyncAction } from '@/hooks/useAsyncAction'
import { useIsLargeText } from '@/hooks/useIsLargeText'
import { useLocale } from '@/hooks/useLocale'
import { useMileageUnit } from '@/hooks/useMileageUnit'
import { useNow } from '@/hooks/useNow'
import { formatEngine } from '@/lang/formatVehicle'
import type { Translate } from '@/lang/i18n'
import { joinCaption } from '@/lang/locale'
import type { Listing } from '@/services/generated/types.gen'

interface ListingCardProps {
  listing: Listing
  /** The median to compare the price with, if there is a comparable one. */
  medianGel: number | null
  showsMake: boolean
}

const listBadges = (t: Translate, listing: Listing, medianGel: number | null): StatusChipProps[] => {
  const badges: StatusChipProps[] = []
  const percent = medianGel ? getMedianDifferencePercent(listing.priceGel, medianGel) : null
  // A price before customs is not comparable, and must not look like a bargain.
  if (listing.customsCleared === false) {
    badges.push({ tone: 'warning', label: t('market.notCleared') })
  } else if (percent !== null && percent < 0) {
    badges.push({ tone: 'success', icon: 'arrow-down', label: t('market.belowMedian', { percent: -percent }) })
  } else if (percent !== null) {
    badges.push({ tone: 'primary', icon: 'arrow-up', label: t('market.aboveMedian', { percent }) })
  }
  if (listing.steeringSide === 'right') {
    badges.push({ tone: 'info', label: t('vehicle.right') })
  }
  return badges
}

const ListingCard = ({ listing, medianGel, showsMake }: ListingCardProps): ReactElement => {
  const locale = useLocale()
  const isLargeText = useIsLargeText()
  const now = useNow()
  const { systemActions } = useDependencies()
  const mileageUnit = useMileageUnit()
  const [openUrl] = useAsyncAction(systemActions.openUrl, 'common.actionFailed')
  const { url, mileageKm } = listing
  const badges = listBadges(locale.t, listing, medianGel)
  const caption = joinCaption(
    formatEngine(locale, listing.engineCc, listing.fuel),
    mileageKm !== null && locale.formatMileage(convertMileage(mileageKm, 'km', mileageUnit), mileageUnit),
    locale.formatRecentDay(listing.postedAt, now),
  )

  return (
    <Card role="link" accessibilityHint={locale.t('market.openListing')} onPress={url ? () => openUrl(url) : undefined}>
      <View style={!isLargeText && styles.row}>
        <AppText
          variant="subheading"
          style={!isLargeText && styles.fill}
        >{`${showsMake ? getVehicleName(listing) : listing.model} ${listing.year}`}</AppText>
        <AppText variant="heading">{locale.formatGel(listing.priceGel)}</AppText>
      </View>
      <View style={styles.row}>
        <AppText variant="caption" color="textSecondary" style={styles.fill}>
          {caption}
        </AppText>
        {url !== null && <Icon name="open-in-new" size={16} color="textSecondary" />}
      </View>
      {badges.length > 0 && (
        <View style={styles.badges}>
          {badges.map((badge) => (
            <StatusChip key={badge.tone} {...badge} />
          ))}
        </View>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  fill: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.sm },
})

export default ListingCard
