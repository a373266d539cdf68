import type { ReactElement } from 'react'
import ReadOnlyBanner from '@/components/states/ReadOnlyBanner'
import type { Scan } from '@/domain/obd/scan'
import { useAccess } from '@/hooks/useAccess'

interface ScanReadOnlyBannerProps {
  scan: Scan
}

/** Labels a stored scan after the subscription has ended. The sample is free. */
const ScanReadOnlyBanner = ({ scan }: ScanReadOnlyBannerProps): ReactElement | null => {
  const { isReadOnly } = useAccess()
  return isReadOnly && !scan.isSample ? <ReadOnlyBanner feature="scanner" /> : null
}

export default ScanReadOnlyBanner
