import { useAccess } from '@/hooks/useAccess'
import { useAppNavigation } from '@/navigation/useAppNavigation'

/** Returns the action that replaces the result screen with the Connect screen, or opens the Paywall. */
export const useRescan = (vehicleId?: string | null): (() => void) => {
  const navigation = useAppNavigation()
  const { runWithAccess } = useAccess()
  return () => runWithAccess('scanner', () => navigation.replace('ObdConnect', { vehicleId }))
}
