import { useState, type ReactElement } from 'react'
import ListCard from '@/components/ListCard'
import ListRow from '@/components/ListRow'
import ConfirmDialog from '@/components/overlays/ConfirmDialog'
import { showToast } from '@/components/ToastHost'
import { useRuntime } from '@/context/RuntimeContext'
import type { QrCard } from '@/domain/qrCard/qrCard'
import { useAccess } from '@/hooks/useAccess'
import { useAsyncAction } from '@/hooks/useAsyncAction'
import { useLocale } from '@/hooks/useLocale'
import PauseCardRow from './PauseCardRow'

interface CardActionsProps {
  card: QrCard
}

const CardActions = ({ card: { vehicleId, url, status } }: CardActionsProps): ReactElement => {
  const { t } = useLocale()
  const { dependencies, stores } = useRuntime()
  const { isReadOnly, runWithAccess } = useAccess()
  const [isConfirming, setIsConfirming] = useState(false)

  const [openPage] = useAsyncAction(() => dependencies.systemActions.openUrl(url), 'common.actionFailed')
  const [replaceCard, isReplacing] = useAsyncAction(async () => {
    await stores.qrCards.getState().replaceCard(vehicleId)
    setIsConfirming(false)
    showToast('success', t('qrCard.replaced'))
  }, 'qrCard.requestFailed')

  return (
    <>
      <ListCard>
        {status === 'active' && (
          <>
            <ListRow
              icon="open-in-new"
              title={t('qrCard.openPage')}
              subtitle={t('qrCard.openPageHint')}
              onPress={openPage}
            />
            <PauseCardRow vehicleId={vehicleId} />
          </>
        )}
        <ListRow
          icon="autorenew"
          title={t('qrCard.replace')}
          subtitle={t('qrCard.replaceHint')}
          isLocked={isReadOnly}
          onPress={() => runWithAccess('qrCard', () => setIsConfirming(true))}
        />
      </ListCard>
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t('qrCard.replaceTitle')}
        message={t('qrCard.replaceMessage')}
        confirmLabel={t('qrCard.replaceConfirm')}
        isBusy={isReplacing}
        onConfirm={replaceCard}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  )
}

export default CardActions
