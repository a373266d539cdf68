import type { ReactElement } from 'react'
import DeleteDialog from '@/components/overlays/DeleteDialog'
import { useStores } from '@/context/RuntimeContext'
import { useLocale } from '@/hooks/useLocale'

interface DeleteScanDialogProps {
  scanId: string
  onClose: () => void
  /** Defaults to `onClose`. */
  onDeleted?: () => void
}

const DeleteScanDialog = ({ scanId, onClose, onDeleted }: DeleteScanDialogProps): ReactElement => {
  const { t } = useLocale()
  const { scans } = useStores()

  return (
    <DeleteDialog
      title={t('scanner.deleteTitle')}
      message={t('scanner.deleteMessage')}
      onDelete={() => scans.getState().deleteScan(scanId)}
      onClose={onClose}
      onDeleted={onDeleted}
    />
  )
}

export default DeleteScanDialog
