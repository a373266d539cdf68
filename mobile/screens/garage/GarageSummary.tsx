import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import AppText from '@/components/AppText'
import ChoiceChip from '@/components/ChoiceChip'
import ReadOnlyBanner from '@/components/states/ReadOnlyBanner'
import { SPACING } from '@/config/theme.config'
import { useStores } from '@/context/RuntimeContext'
import { getVehicleAccess } from '@/domain/entitlement/access'
import { getGarageValue } from '@/domain/valuation/valuation'
import { useAccess } from '@/hooks/useAccess'
import { useLocale } from '@/hooks/useLocale'
import { usePaidFeatureLink } from '@/hooks/usePaidFeatureLink'
import { useVehicles } from '@/hooks/useVehicles'
import { joinCaption } from '@/lang/locale'
import { useAppNavigation } from '@/navigation/useAppNavigation'

const GarageSummary = (): ReactElement => {
  const { t, formatGel } = useLocale()
  const navigation = useAppNavigation()
  const { accessContext } = useAccess()
  const vehicles = useVehicles()
  const valuations = useStore(useStores().valuation, (state) => state.valuations)
  const marketLink = usePaidFeatureLink('marketSearch', () => navigation.navigate('Market'))
  const { totalGel, unvaluedCount } = getGarageValue(vehicles, valuations)

  return (
    <>
      <View style={styles.row}>
        <View style={styles.total}>
          <AppText variant="caption" color="textSecondary">
            {joinCaption(t('garage.vehicleCount', { count: vehicles.length }), t('garage.totalValue'))}
          </AppText>
          <AppText variant="figure">{totalGel > 0 ? formatGel(totalGel) : '—'}</AppText>
          {unvaluedCount > 0 && (
            <AppText variant="caption" color="textSecondary">
              {t('garage.unvaluedCount', { count: unvaluedCount })}
            </AppText>
          )}
        </View>
        <ChoiceChip
          isSelected
          icon={marketLink.isLocked ? 'lock' : 'car-search-outline'}
          label={t('garage.searchMarket')}
          onPress={marketLink.onPress}
        />
      </View>
      {vehicles.some((vehicle) => getVehicleAccess(accessContext, vehicle) === 'readOnly') && (
        <ReadOnlyBanner feature="extraVehicles" />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  total: { flexShrink: 1 },
})

export default GarageSummary
