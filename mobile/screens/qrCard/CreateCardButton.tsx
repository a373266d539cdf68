import type { ReactElement } from 'react'
import ActionButton from '@/components/ActionButton'
import { useStores } from '@/context/RuntimeContext'
import { useAccess } from '@/hooks/useAccess'
import { useAsyncAction } from '@/hooks/useAsyncAction'
import { useIsOnline } from '@/hooks/useIsOnline'

interface CreateCardButtonProps {
  vehicleId: string
  label: string
  onCreated: () => void
}

const CreateCardButton = ({ vehicleId, label, onCreated }: CreateCardButtonProps): ReactElement => {
  const { qrCards } = useStores()
  const { runWithAccess } = useAccess()
  const isOnline = useIsOnline()
  const [createCard, isCreating] = useAsyncAction(
    () => qrCards.getState().createCard(vehicleId).then(onCreated),
    'qrCard.requestFailed',
  )
  return (
    <ActionButton
      label={label}
      icon="qrcode-plus"
      isBusy={isCreating}
      isDisabled={!isOnline}
      onPress={() => runWithAccess('qrCard', createCard)}
    />
  )
}

export default CreateCardButton
