import { useState, type ReactElement } from 'react'
import ListRow from '@/components/ListRow'
import PickerSheet from '@/components/overlays/PickerSheet'
import { useStores } from '@/context/RuntimeContext'
import type { Scan } from '@/domain/obd/scan'
import { compareVins } from '@/domain/obd/verdict/prePurchase'
import { getVehicleName } from '@/domain/vehicle/vehicle'
import { useAsyncAction } from '@/hooks/useAsyncAction'
import { useLocale } from '@/hooks/useLocale'
import { usePaidFeatureLink } from '@/hooks/usePaidFeatureLink'
import { useVehicle } from '@/hooks/useVehicles'
import { useGarageOptions } from '../useGarageOptions'

interface ScanVehicleRowProps {
  scan: Scan
}

/** Shows and changes the vehicle in whose history the scan is. */
const ScanVehicleRow = ({ scan }: ScanVehicleRowProps): ReactElement => {
  const { t } = useLocale()
  const { scans } = useStores()
  const vehicle = useVehicle(scan.vehicleId)
  const options = useGarageOptions(t('scanner.otherCar'))
  const [isOpen, setIsOpen] = useState(false)
  const link = usePaidFeatureLink('scanner', () => setIsOpen(true))
  const [attachScan] = useAsyncAction((vehicleId: string | null) => scans.getState().saveScan({ ...scan, vehicleId }))
  const hasVinMismatch = compareVins(scan.vinRead, vehicle?.vin ?? null) === 'mismatch'
  const attachedKey = hasVinMismatch ? 'scanner.attachedVinMismatch' : 'scanner.attached'

  return (
    <>
      <ListRow
        icon="garage-variant"
        tone={hasVinMismatch ? 'danger' : 'primary'}
        title={vehicle ? getVehicleName(vehicle) : t('scanner.chooseVehicle')}
        subtitle={t(vehicle ? attachedKey : 'scanner.unattached')}
        {...link}
      />
      <PickerSheet
        label={t('scanner.chooseVehicle')}
        options={options}
        value={scan.vehicleId}
        onChange={attachScan}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  )
}

export default ScanVehicleRow
