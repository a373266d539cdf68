import type { ReactElement } from 'react'
import ConfirmDialog from '@/components/overlays/ConfirmDialog'
import { useRuntime } from '@/context/RuntimeContext'
import { getVehicleName, type Vehicle } from '@/domain/vehicle/vehicle'
import { useAsyncAction } from '@/hooks/useAsyncAction'
import { useLocale } from '@/hooks/useLocale'
import { deleteVehicle } from '@/stores/workflows/deleteVehicle'
import { useDeletionMessage } from './useDeletionMessage'

interface DeleteVehicleDialogProps {
  vehicle: Vehicle
  onClose: () => void
  /** Defaults to `onClose`. */
  onDeleted?: () => void
}

const DeleteVehicleDialog = ({ vehicle, onClose, onDeleted = onClose }: DeleteVehicleDialogProps): ReactElement => {
  const { t } = useLocale()
  const runtime = useRuntime()
  const message = useDeletionMessage(vehicle.id)
  const [confirmDeletion, isDeleting] = useAsyncAction(() => deleteVehicle(runtime, vehicle.id).then(onDeleted))

  return (
    <ConfirmDialog
      isVisible
      isDestructive
      title={t('garage.deleteTitle', { name: getVehicleName(vehicle) })}
      message={message}
      confirmLabel={t('common.delete')}
      isBusy={isDeleting}
      onConfirm={confirmDeletion}
      onCancel={onClose}
    />
  )
}

export default DeleteVehicleDialog
