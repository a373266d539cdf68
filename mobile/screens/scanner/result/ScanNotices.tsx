import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import Banner from '@/components/Banner'
import { useStores } from '@/context/RuntimeContext'
import { hasClearableFault, type Scan } from '@/domain/obd/scan'
import { useAsyncAction } from '@/hooks/useAsyncAction'
import { useLocale } from '@/hooks/useLocale'

interface ScanNoticesProps {
  scan: Scan
}

const ScanNotices = ({ scan }: ScanNoticesProps): ReactElement => {
  const { t, formatDate } = useLocale()
  const { scans, obdConnection } = useStores()
  const isUnsaved = useStore(scans, ({ unsavedScan }) => unsavedScan?.id === scan.id && !scan.isSample)
  const { scanId: connectedScanId, session } = useStore(obdConnection)
  const isFromHistory = connectedScanId !== scan.id && !scan.isSample
  const [saveScan] = useAsyncAction(() => scans.getState().saveScan(scan))
  const hasFault = hasClearableFault(scan)

  return (
    <>
      {isUnsaved && (
        <Banner
          tone="danger"
          message={t('scanner.notSaved')}
          action={{ label: t('common.tryAgain'), onPress: saveScan }}
        />
      )}
      {isFromHistory && (
        <Banner tone="neutral" icon="history" message={formatDate(scan.scannedAt, 'd MMMM yyyy, HH:mm')} />
      )}
      {connectedScanId === scan.id && !session && (
        <Banner tone="neutral" icon="power-plug-off-outline" message={t('scanner.disconnected')} />
      )}
      {scan.isAfterClear && scan.isComplete && (
        <Banner
          tone={hasFault ? 'warning' : 'info'}
          message={t(hasFault ? 'scanner.codesRemainNotice' : 'scanner.clearedNotice')}
        />
      )}
    </>
  )
}

export default ScanNotices
