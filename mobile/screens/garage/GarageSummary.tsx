import type { ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import ChoiceChip from '@/components/ChoiceChip'
import ReadOnlyBanner from '@/components/states/ReadOnlyBanner'
import { SPACING } from '@/config/theme.config'
import { getVehicleAccess } from '@/domain/entitlement/access'
import { useAccess } from '@/hooks/useAccess'
import { useLocale } from '@/hooks/useLocale'
import { usePaidFeatureLink } from '@/hooks/usePaidFeatureLink'
import { useVehicles } from '@/hooks/useVehicles'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import GarageTotal from './GarageTotal'

/** In a narrower window, only the market's name fits beside the total. */
const MIN_FULL_LABEL_WIDTH = 375

const GarageSummary = (): ReactElement => {
  const { t } = useLocale()
  const { width, fontScale } = useWindowDimensions()
  const navigation = useAppNavigation()
  const { accessContext } = useAccess()
  const vehicles = useVehicles()
  const marketLink = usePaidFeatureLink('marketSearch', () => navigation.navigate('Market'))

  return (
    <>
      <View style={styles.row}>
        <GarageTotal vehicles={vehicles} />
        <ChoiceChip
          isSelected
          icon={marketLink.isLocked ? 'lock' : 'car-search-outline'}
          label={t(width / fontScale < MIN_FULL_LABEL_WIDTH ? 'market.title' : 'garage.searchMarket')}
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
})

export default GarageSummary
