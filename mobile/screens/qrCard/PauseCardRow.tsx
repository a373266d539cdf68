import { useState, type ReactElement } from 'react'
import { ActivityIndicator } from 'react-native'
import ListRow from '@/components/ListRow'
import ConfirmDialog from '@/components/overlays/ConfirmDialog'
import { useStores } from '@/context/RuntimeContext'
import { useAccess } from '@/hooks/useAccess'
import { useAsyncAction } from '@/hooks/useAsyncAction'
import { useColors } from '@/hooks/useColors'
import { useLocale } from '@/hooks/useLocale'

interface PauseCardRowProps {
  vehicleId: string
}

/** Confirms only without a subscription, because the card then cannot be resumed. */
const PauseCardRow = ({ vehicleId }: PauseCardRowProps): ReactElement => {
  const colors = useColors()
  const { t } = useLocale()
  const { qrCards } = useStores()
  const { isReadOnly } = useAccess()
  const [isConfirming, setIsConfirming] = useState(false)
  const [pauseCard, isPausing] = useAsyncAction(() => {
    setIsConfirming(false)
    return qrCards.getState().setCardActive(vehicleId, false)
  }, 'qrCard.requestFailed')

  return (
    <>
      <ListRow
        icon="pause"
        title={t('qrCard.pause')}
        subtitle={t('qrCard.pauseHint')}
        trailing={isPausing ? <ActivityIndicator aria-hidden color={colors.primary} /> : undefined}
        onPress={isReadOnly ? () => setIsConfirming(true) : pauseCard}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t('qrCard.pauseTitle')}
        message={t('qrCard.pauseMessage')}
        confirmLabel={t('qrCard.pauseConfirm')}
        onConfirm={pauseCard}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  )
}

export default PauseCardRow
