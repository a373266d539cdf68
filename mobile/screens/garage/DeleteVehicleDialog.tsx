import type { ReactElement } from 'react'
import DeleteDialog from '@/components/overlays/DeleteDialog'
import { useRuntime } from '@/context/RuntimeContext'
import { getVehicleName, type Vehicle } from '@/domain/vehicle/vehicle'
import { useLocale } from '@/hooks/useLocale'
import { deleteVehicle } from '@/stores/workflows/deleteVehicle'
import { useDeletionMessage } from './useDeletionMessage'

interface DeleteVehicleDialogProps {
  vehicle: Vehicle
  onClose: () => void
  /** Defaults to `onClose`. */
  onDeleted?: () => void
}

const DeleteVehicleDialog = ({ vehicle, onClose, onDeleted }: DeleteVehicleDialogProps): ReactElement => {
  const { t } = useLocale()
  const runtime = useRuntime()
  const message = useDeletionMessage(vehicle.id)

  return (
    <DeleteDialog
      title={t('garage.deleteTitle', { name: getVehicleName(vehicle) })}
      message={message}
      onDelete={() => deleteVehicle(runtime, vehicle.id)}
      onClose={onClose}
      onDeleted={onDeleted}
    />
  )
}

export default DeleteVehicleDialog
