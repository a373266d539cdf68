import { useState, type ReactElement } from 'react'
import ActionButton from '@/components/ActionButton'
import IconButton from '@/components/IconButton'
import ScrollScreen from '@/components/layout/ScrollScreen'
import DeleteDialog from '@/components/overlays/DeleteDialog'
import ReadOnlyBanner from '@/components/states/ReadOnlyBanner'
import { useStores } from '@/context/RuntimeContext'
import type { VehicleDeadline } from '@/domain/deadlines/deadline'
import { useAsyncAction } from '@/hooks/useAsyncAction'
import { useLocale } from '@/hooks/useLocale'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import DeadlineSummaryCard from './DeadlineSummaryCard'
import NextDateProposal from './NextDateProposal'
import ReminderList from './ReminderList'
import { useDeadlineAccess } from './useDeadlineAccess'
import { useOpenDeadlines } from './useDeadlines'

const DeadlineDetail = (entry: VehicleDeadline): ReactElement => {
  const { id, vehicleId, type, isDone } = entry.deadline
  const { t } = useLocale()
  const navigation = useAppNavigation()
  const { setDeadlineDone, deleteDeadline } = useStores().deadlines.getState()
  const { paidFeature, isTypeLocked, runWithTypeAccess } = useDeadlineAccess(entry.vehicle)
  const hasOpenDeadlineOfType = useOpenDeadlines(vehicleId).some((deadline) => deadline.type === type)
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false)

  const [storeDoneState, isStoring] = useAsyncAction(() => setDeadlineDone(id, !isDone))
  const toggleDone = (): void => runWithTypeAccess(type, storeDoneState)
  const editDeadline = (): void =>
    runWithTypeAccess(type, () => navigation.navigate('DeadlineForm', { vehicleId, deadlineId: id }))

  return (
    <ScrollScreen
      title={t(`deadlines.${type}`)}
      actions={
        !isDone && <IconButton icon="pencil-outline" label={t('common.edit')} color="onAppBar" onPress={editDeadline} />
      }
      footer={
        !isDone && (
          <ActionButton
            icon={isTypeLocked(type) ? 'lock' : 'check'}
            label={t('deadlines.markDone')}
            isBusy={isStoring}
            onPress={toggleDone}
          />
        )
      }
    >
      {isTypeLocked(type) && <ReadOnlyBanner feature={paidFeature} />}
      <DeadlineSummaryCard {...entry} />
      {!hasOpenDeadlineOfType && <NextDateProposal {...entry} />}
      {isDone ? (
        <ActionButton variant="outlined" icon="undo" label={t('deadlines.markNotDone')} onPress={toggleDone} />
      ) : (
        <ReminderList {...entry} />
      )}
      <ActionButton
        variant="dangerOutlined"
        icon="trash-can-outline"
        label={t('deadlines.deleteDeadline')}
        onPress={() => setIsConfirmingDeletion(true)}
      />
      {isConfirmingDeletion && (
        <DeleteDialog
          title={t('deadlines.deleteTitle')}
          message={t('deadlines.deleteMessage')}
          onDelete={() => deleteDeadline(id)}
          onClose={() => setIsConfirmingDeletion(false)}
          onDeleted={navigation.goBack}
        />
      )}
    </ScrollScreen>
  )
}

export default DeadlineDetail
