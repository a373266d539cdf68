import type { ReactElement } from 'react'
import ConfirmDialog from '@/components/overlays/ConfirmDialog'
import { useStores } from '@/context/RuntimeContext'
import { useAsyncAction } from '@/hooks/useAsyncAction'
import { useLocale } from '@/hooks/useLocale'

interface DeleteScanDialogProps {
  scanId: string
  onClose: () => void
  /** Defaults to `onClose`. */
  onDeleted?: () => void
}

const DeleteScanDialog = ({ scanId, onClose, onDeleted = onClose }: DeleteScanDialogProps): ReactElement => {
  const { t } = useLocale()
  const { scans } = useStores()
  const [deleteScan, isDeleting] = useAsyncAction(() => scans.getState().deleteScan(scanId).then(onDeleted))

  return (
    <ConfirmDialog
      isVisible
      isDestructive
      title={t('scanner.deleteTitle')}
      message={t('scanner.deleteMessage')}
      confirmLabel={t('common.delete')}
      isBusy={isDeleting}
      onConfirm={deleteScan}
      onCancel={onClose}
    />
  )
}

export default DeleteScanDialog
