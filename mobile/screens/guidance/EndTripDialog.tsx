import type { ReactElement } from 'react'
import ConfirmDialog from '@/components/overlays/ConfirmDialog'
import { useStores } from '@/context/RuntimeContext'
import { getStartTripAccess } from '@/domain/entitlement/access'
import { useAccess } from '@/hooks/useAccess'
import { useAsyncAction } from '@/hooks/useAsyncAction'
import { useLocale } from '@/hooks/useLocale'

interface EndTripDialogProps {
  isVisible: boolean
  onClose: () => void
}

const EndTripDialog = ({ isVisible, onClose }: EndTripDialogProps): ReactElement => {
  const { t } = useLocale()
  const { trip } = useStores()
  const isLastTrip = getStartTripAccess(useAccess().accessContext) !== 'full'
  const [endTrip] = useAsyncAction(() => trip.getState().endTrip())

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={t('guidance.endTripTitle')}
      message={t(isLastTrip ? 'guidance.endLastTripMessage' : 'guidance.endTripMessage')}
      confirmLabel={t('guidance.endTrip')}
      cancelLabel={t('guidance.keepDriving')}
      isDestructive
      onConfirm={endTrip}
      onCancel={onClose}
    />
  )
}

export default EndTripDialog
