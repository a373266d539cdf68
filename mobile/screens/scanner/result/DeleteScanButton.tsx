import { useState, type ReactElement } from 'react'
import ActionButton from '@/components/ActionButton'
import { useLocale } from '@/hooks/useLocale'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import DeleteScanDialog from '../history/DeleteScanDialog'

interface DeleteScanButtonProps {
  scanId: string
}

const DeleteScanButton = ({ scanId }: DeleteScanButtonProps): ReactElement => {
  const { t } = useLocale()
  const navigation = useAppNavigation()
  const [isConfirming, setIsConfirming] = useState(false)
  return (
    <>
      <ActionButton
        variant="dangerOutlined"
        icon="trash-can-outline"
        label={t('scanner.deleteScan')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <DeleteScanDialog scanId={scanId} onClose={() => setIsConfirming(false)} onDeleted={navigation.goBack} />
      )}
    </>
  )
}

export default DeleteScanButton
