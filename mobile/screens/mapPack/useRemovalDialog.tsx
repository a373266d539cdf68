import { useState, type ReactElement } from 'react'
import ConfirmDialog from '@/components/overlays/ConfirmDialog'
import { useStores } from '@/context/RuntimeContext'
import type { PackId } from '@/domain/mapPack/manifest'
import { useAsyncAction } from '@/hooks/useAsyncAction'
import { useLocale } from '@/hooks/useLocale'

interface RemovalDialog {
  /** Removing the base pack also removes the street names. */
  requestRemoval: (packId: PackId) => void
  removalDialog: ReactElement
}

export const useRemovalDialog = (): RemovalDialog => {
  const { t } = useLocale()
  const { removeMap, removeStreetNames } = useStores().mapPack.getState()
  const [{ packId, isVisible }, setDialog] = useState({ packId: 'base' as PackId, isVisible: false })
  const closeDialog = (): void => setDialog({ packId, isVisible: false })
  const [removePack, isRemoving] = useAsyncAction(async () => {
    await (packId === 'base' ? removeMap() : removeStreetNames())
    closeDialog()
  })

  return {
    requestRemoval: (requestedPackId) => setDialog({ packId: requestedPackId, isVisible: true }),
    removalDialog: (
      <ConfirmDialog
        isVisible={isVisible}
        isDestructive
        isBusy={isRemoving}
        title={t(`mapPack.${packId}RemovalTitle`)}
        message={t(`mapPack.${packId}RemovalMessage`)}
        confirmLabel={t('mapPack.remove')}
        onConfirm={removePack}
        onCancel={closeDialog}
      />
    ),
  }
}
