import type { ReactElement } from 'react'
import { useAsyncAction } from '@/hooks/useAsyncAction'
import { useLocale } from '@/hooks/useLocale'
import ConfirmDialog from './ConfirmDialog'

interface DeleteDialogProps {
  title: string
  message: string
  /** A rejection is reported and leaves the dialog open. */
  onDelete: () => Promise<unknown>
  onClose: () => void
  /** Defaults to `onClose`. */
  onDeleted?: () => void
}

/** Confirms and runs a deletion. It is visible for as long as it is mounted. */
const DeleteDialog = ({ onDelete, onClose, onDeleted = onClose, ...texts }: DeleteDialogProps): ReactElement => {
  const { t } = useLocale()
  const [confirmDeletion, isDeleting] = useAsyncAction(async () => {
    await onDelete()
    onDeleted()
  }, 'common.deleteFailed')

  return (
    <ConfirmDialog
      {...texts}
      isVisible
      isDestructive
      isBusy={isDeleting}
      confirmLabel={t('common.delete')}
      onConfirm={confirmDeletion}
      onCancel={onClose}
    />
  )
}

export default DeleteDialog
