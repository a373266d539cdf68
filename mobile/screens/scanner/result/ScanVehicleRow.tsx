import { useState, type ReactElement } from 'react'
import ListRow from '@/components/ListRow'
import PickerSheet from '@/components/overlays/PickerSheet'
import { useStores } from '@/context/RuntimeContext'
import type { Scan } from '@/domain/obd/scan'
import { compareVins } from '@/domain/obd/verdict/prePurchase'
import { getVehicleName } from '@/domain/vehicle/vehicle'
import { useAsyncAction } from '@/hooks/useAsyncAction'
import { useGarageOptions } from '@/hooks/useGarageOptions'
import { useLocale } from '@/hooks/useLocale'
import { usePaidFeatureLink } from '@/hooks/usePaidFeatureLink'
import { useVehicle } from '@/hooks/useVehicles'

interface ScanVehicleRowProps {
  scan: Scan
}

/** Shows and changes the vehicle in whose history the scan is. */
const ScanVehicleRow = ({ scan }: ScanVehicleRowProps): ReactElement => {
  const { t } = useLocale()
  const { scans } = useStores()
  const vehicle = useVehicle(scan.vehicleId)
  const { options, isSearchable } = useGarageOptions()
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
        options={[{ value: null, label: t('scanner.otherCar') }, ...options]}
        isSearchable={isSearchable}
        value={scan.vehicleId}
        onChange={attachScan}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  )
}

export default ScanVehicleRow
