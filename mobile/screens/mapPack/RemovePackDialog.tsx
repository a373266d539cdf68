import type { ReactElement } from 'react'
import DeleteDialog from '@/components/overlays/DeleteDialog'
import { useStores } from '@/context/RuntimeContext'
import type { PackId } from '@/domain/mapPack/manifest'
import { useLocale } from '@/hooks/useLocale'

interface RemovePackDialogProps {
  /** Removing the base pack also removes the street names. */
  packId: PackId
  onClose: () => void
}

const RemovePackDialog = ({ packId, onClose }: RemovePackDialogProps): ReactElement => {
  const { t } = useLocale()
  const { removeMap, removeStreetNames } = useStores().mapPack.getState()

  return (
    <DeleteDialog
      title={t(`mapPack.${packId}RemovalTitle`)}
      message={t(`mapPack.${packId}RemovalMessage`)}
      onDelete={packId === 'base' ? removeMap : removeStreetNames}
      onClose={onClose}
    />
  )
}

export default RemovePackDialog
