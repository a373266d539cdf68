import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { SPACING } from '@/config/theme.config'
import type { Vehicle } from '@/domain/vehicle/vehicle'
import { useLocale } from '@/hooks/useLocale'
import { useNow } from '@/hooks/useNow'
import { useValuation } from '@/hooks/useValuation'
import { formatListingCount } from '@/lang/formatListingCount'
import AppText from './AppText'
import Skeleton from './states/Skeleton'

interface ValueSummaryProps {
  vehicle: Vehicle
  /** Larger, and coloured for the app bar's background. */
  isHero?: boolean
}

/** A vehicle's value with its listing count and time, or the reason why it has none. */
const ValueSummary = ({ vehicle, isHero }: ValueSummaryProps): ReactElement => {
  const locale = useLocale()
  const { t, formatGel, formatRecentTime } = locale
  const now = useNow()
  const { valuation, status } = useValuation(vehicle)
  const color = isHero ? 'onAppBar' : 'text'
  const captionColor = isHero ? 'onAppBar' : 'textSecondary'

  if (!valuation && status === 'loading') {
    const skeletonColor = isHero ? 'appBarGlow' : 'surfaceMuted'
    return (
      <View style={styles.skeleton}>
        <Skeleton width={isHero ? 130 : 90} height={isHero ? 38 : 25} color={skeletonColor} />
        <Skeleton width={90} height={12} color={skeletonColor} />
        <Skeleton width={70} height={12} color={skeletonColor} />
      </View>
    )
  }
  if (!valuation) {
    return (
      <AppText variant="bodyStrong" color={captionColor}>
        {t(status === 'offline' ? 'common.needsConnection' : 'valuation.notValued')}
      </AppText>
    )
  }

  const { medianGel, listingCount, computedAt } = valuation
  return (
    <View>
      {medianGel === null ? (
        <AppText variant="subheading" color={color}>
          {t('valuation.notEnough')}
        </AppText>
      ) : (
        <AppText variant={isHero ? 'figure' : 'title'} color={color}>
          {formatGel(medianGel)}
        </AppText>
      )}
      <AppText variant="caption" color={captionColor}>
        {formatListingCount(locale, listingCount)}
      </AppText>
      <AppText variant="caption" color={captionColor}>
        {formatRecentTime(computedAt, now)}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.sm },
})

export default ValueSummary
