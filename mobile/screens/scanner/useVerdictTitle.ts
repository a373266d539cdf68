import { useDependencies } from '@/context/RuntimeContext'
import { listCodes, type Scan } from '@/domain/obd/scan'
import { useLocale } from '@/hooks/useLocale'
import { getVerdictTitleKey } from './result/describeScan'

/** Returns the function that titles a scan as its result screen does. Only a scan with codes loads the catalogue. */
export const useVerdictTitle = (): ((scan: Scan) => string) => {
  const { t } = useLocale()
  const { loadTroubleCodeCatalog } = useDependencies()

  return (scan) => {
    const troubleCodes = listCodes(scan).map((code) => loadTroubleCodeCatalog().describeCode(code))
    return t(getVerdictTitleKey(scan, troubleCodes))
  }
}
