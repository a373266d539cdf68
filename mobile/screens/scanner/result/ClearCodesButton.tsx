import { useState, type ReactElement } from 'react'
import ActionButton from '@/components/ActionButton'
import Banner from '@/components/Banner'
import ConfirmDialog from '@/components/overlays/ConfirmDialog'
import { useRuntime } from '@/context/RuntimeContext'
import type { Scan } from '@/domain/obd/scan'
import { useAsyncAction } from '@/hooks/useAsyncAction'
import { useLocale } from '@/hooks/useLocale'
import { clearCarCodes } from '@/stores/workflows/scanCar'
import { useScanAccess } from '../useScanAccess'

interface ClearCodesButtonProps {
  scan: Scan
  /** Receives the id of the scan that was read after clearing. */
  onCleared: (scanId: string) => void
}

const ClearCodesButton = ({ scan, onCleared }: ClearCodesButtonProps): ReactElement => {
  const { t } = useLocale()
  const runtime = useRuntime()
  const runPaidAction = useScanAccess(scan)
  const [isConfirming, setIsConfirming] = useState(false)
  const [isRefused, setIsRefused] = useState(false)

  const [clearCodes, isClearing] = useAsyncAction(async () => {
    setIsRefused(false)
    const nextScan = await clearCarCodes(runtime, scan).finally(() => setIsConfirming(false))
    if (nextScan) {
      onCleared(nextScan.id)
    } else {
      setIsRefused(true)
    }
  }, 'scanner.clearFailed')

  return (
    <>
      {isRefused && <Banner tone="danger" message={t('scanner.clearRefused')} />}
      <ActionButton
        label={t('scanner.clearCodes')}
        variant="outlined"
        isBusy={isClearing}
        onPress={() => runPaidAction(() => setIsConfirming(true))}
      />
      <ConfirmDialog
        isDestructive
        isVisible={isConfirming}
        title={t('scanner.clearTitle')}
        message={`${t('scanner.clearMessage')}\n\n${t(scan.isSample ? 'scanner.sampleNotice' : 'scanner.clearPreparation')}`}
        confirmLabel={t('scanner.clearConfirm')}
        isBusy={isClearing}
        onConfirm={clearCodes}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  )
}

export default ClearCodesButton
