import { useStore } from 'zustand'
import { useStores } from '@/context/RuntimeContext'
import { getPaidFeatureAccess } from '@/domain/entitlement/access'
import { useAccess } from '@/hooks/useAccess'
import { usePaidFeatureLink } from '@/hooks/usePaidFeatureLink'
import { useAppNavigation } from '@/navigation/useAppNavigation'

/** Leads to the calculator or, after the subscription has ended, to the saved estimates. */
export const useCustomsLink = (vehicleId?: string): ReturnType<typeof usePaidFeatureLink> => {
  const navigation = useAppNavigation()
  const hasEstimates = useStore(useStores().customs, (state) => state.estimates.length > 0)
  const isReadOnly = getPaidFeatureAccess(useAccess().accessContext, hasEstimates) === 'readOnly'
  return usePaidFeatureLink(
    'customs',
    () => (isReadOnly ? navigation.navigate('SavedEstimates') : navigation.navigate('Customs', { vehicleId })),
    hasEstimates,
  )
}
