import { getPaidFeatureAccess } from '@/domain/entitlement/access'
import type { Scan } from '@/domain/obd/scan'
import { useAccess } from '@/hooks/useAccess'

/** Returns the function that runs a paid action on `scan`, or opens the Paywall. The sample is free. */
export const useScanAccess = ({ isSample }: Scan): ((action: () => void) => void) => {
  const { accessContext, runWithAccess } = useAccess()
  return (action) => runWithAccess('scanner', action, isSample ? 'full' : getPaidFeatureAccess(accessContext))
}
