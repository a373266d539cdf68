import { getAddVehicleAccess } from '@/domain/entitlement/access'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useAccess } from './useAccess'
import { useVehicles } from './useVehicles'

/** Returns the action that opens the vehicle form, or the Paywall when the free vehicle is taken. */
export const useAddVehicle = (): (() => void) => {
  const navigation = useAppNavigation()
  const { accessContext, runWithAccess } = useAccess()
  const access = getAddVehicleAccess(accessContext, useVehicles().length)
  return () => runWithAccess('extraVehicles', () => navigation.navigate('VehicleForm'), access)
}
