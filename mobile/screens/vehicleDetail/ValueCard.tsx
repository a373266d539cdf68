import type { ReactElement } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import AppText from '@/components/AppText'
import Card from '@/components/Card'
import IconButton from '@/components/IconButton'
import ListRow from '@/components/ListRow'
import StatusChip from '@/components/StatusChip'
import { SPACING, TOUCH_TARGET } from '@/config/theme.config'
import { getValuationFilters } from '@/domain/market/marketFilters'
import type { Valuation } from '@/domain/valuation/valuation'
import type { Vehicle } from '@/domain/vehicle/vehicle'
import { useColors } from '@/hooks/useColors'
import { useLocale } from '@/hooks/useLocale'
import { useNow } from '@/hooks/useNow'
import { usePaidFeatureLink } from '@/hooks/usePaidFeatureLink'
import { formatListingCount } from '@/lang/formatListingCount'
import { formatEngine } from '@/lang/formatVehicle'
import { joinCaption } from '@/lang/locale'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import PriceSpread from './PriceSpread'
import { useValueChange } from './useValueChange'

interface ValueCardProps {
  vehicle: Vehicle
  valuation: Valuation
  isRefreshing: boolean
  onRefresh: () => void
}

const ValueCard = ({ vehicle, valuation, isRefreshing, onRefresh }: ValueCardProps): ReactElement => {
  const colors = useColors()
  const locale = useLocale()
  const { t, formatDate, formatGel, formatRecentTime } = locale
  const navigation = useAppNavigation()
  const change = useValueChange(vehicle, valuation)
  const { medianGel, listingCount } = valuation
  const computedAt = formatRecentTime(valuation.computedAt, useNow())

  const filters =
    medianGel === null ? { make: vehicle.make, model: vehicle.model } : getValuationFilters(vehicle, valuation)
  const marketLink = usePaidFeatureLink('marketSearch', () => navigation.navigate('Market', { filters }))

  return (
    <Card style={styles.card}>
      <AppText variant="caption" color="textSecondary" style={styles.label}>
        {joinCaption(t('valuation.marketValue'), vehicle.year, formatEngine(locale, vehicle.engineCc, vehicle.fuel))}
      </AppText>
      {medianGel === null ? (
        <View style={styles.notEnough}>
          <AppText variant="title">{t('valuation.notEnough')}</AppText>
          <AppText color="textSecondary">{t('valuation.notEnoughMessage')}</AppText>
          <AppText variant="caption" color="textSecondary">
            {joinCaption(formatListingCount(locale, listingCount), computedAt)}
          </AppText>
        </View>
      ) : (
        <>
          <View style={styles.figureRow}>
            <AppText variant="figure">{formatGel(medianGel)}</AppText>
            {change && (
              <StatusChip
                tone={change.changeGel > 0 ? 'success' : 'danger'}
                icon={change.changeGel > 0 ? 'arrow-up' : 'arrow-down'}
                label={t('valuation.change', {
                  amount: (change.changeGel > 0 ? '+' : '−') + formatGel(Math.abs(change.changeGel)),
                  date: formatDate(change.since, 'd MMM'),
                })}
              />
            )}
          </View>
          <AppText variant="caption" color="textSecondary">
            {joinCaption(t('valuation.medianOf', { count: listingCount }), computedAt)}
          </AppText>
          <PriceSpread valuation={valuation} />
        </>
      )}
      <ListRow
        title={t(medianGel === null ? 'valuation.viewModelListings' : 'valuation.viewListings')}
        {...marketLink}
      />
      <View style={styles.refresh}>
        {isRefreshing ? (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
        ) : (
          <IconButton icon="refresh" label={t('valuation.refresh')} onPress={onRefresh} />
        )}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { paddingBottom: 0 },
  label: { marginRight: TOUCH_TARGET - SPACING.md },
  figureRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md, marginBottom: 2 },
  notEnough: { gap: SPACING.xs, marginTop: SPACING.sm, marginBottom: SPACING.md },
  refresh: {
    position: 'absolute',
    top: SPACING.xs,
    right: SPACING.xs,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    justifyContent: 'center',
  },
})

export default ValueCard
