import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import ActionButton from '@/components/ActionButton'
import ListCard from '@/components/ListCard'
import { useStores } from '@/context/RuntimeContext'
import { hasClearableFault, type Scan } from '@/domain/obd/scan'
import { useLocale } from '@/hooks/useLocale'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import ScanToolRow from '../ScanToolRow'
import { useScanAccess } from '../useScanAccess'
import ClearCodesButton from './ClearCodesButton'
import { useRescan } from './useRescan'

interface ScanActionsProps {
  scan: Scan
  onCleared: (scanId: string) => void
}

const ScanActions = ({ scan, onCleared }: ScanActionsProps): ReactElement => {
  const { t } = useLocale()
  const navigation = useAppNavigation()
  const runPaidAction = useScanAccess(scan)
  const rescanCar = useRescan(scan.vehicleId)
  const isConnected = useStore(
    useStores().obdConnection,
    ({ session, scanId }) => session !== null && scanId === scan.id,
  )

  return (
    <>
      <ListCard>
        {isConnected && (
          <ScanToolRow
            tool="liveData"
            onPress={() => runPaidAction(() => navigation.navigate('LiveData', { scanId: scan.id }))}
          />
        )}
        <ScanToolRow tool="prePurchase" onPress={() => navigation.navigate('PrePurchase', { scanId: scan.id })} />
      </ListCard>
      {isConnected && scan.isComplete && hasClearableFault(scan) && (
        <ClearCodesButton scan={scan} onCleared={onCleared} />
      )}
      {!isConnected && scan.isComplete && (
        <ActionButton label={t('scanner.scanAgain')} icon="refresh" variant="outlined" onPress={rescanCar} />
      )}
    </>
  )
}

export default ScanActions
