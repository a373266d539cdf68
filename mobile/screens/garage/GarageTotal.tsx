import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import AppText from '@/components/AppText'
import { useStores } from '@/context/RuntimeContext'
import { getGarageValue } from '@/domain/valuation/valuation'
import type { Vehicle } from '@/domain/vehicle/vehicle'
import { useLocale } from '@/hooks/useLocale'

interface GarageTotalProps {
  vehicles: Vehicle[]
}

const GarageTotal = ({ vehicles }: GarageTotalProps): ReactElement => {
  const { t, formatGel } = useLocale()
  const valuations = useStore(useStores().valuation, (state) => state.valuations)
  const { totalGel, unvaluedCount } = getGarageValue(vehicles, valuations)
  const countText = t('garage.vehicleCount', { count: vehicles.length })

  if (unvaluedCount === vehicles.length) {
    return <AppText variant="title">{countText}</AppText>
  }
  return (
    <View style={styles.total}>
      <AppText variant="caption" color="textSecondary">
        {t('garage.totalValue', { vehicles: countText })}
      </AppText>
      <AppText variant="figure">{formatGel(totalGel)}</AppText>
      {unvaluedCount > 0 && (
        <AppText variant="caption" color="textSecondary">
          {t('garage.unvaluedCount', { count: unvaluedCount })}
        </AppText>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  total: { flexShrink: 1 },
})

export default GarageTotal
