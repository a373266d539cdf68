import { useState, type ReactElement } from 'react'
import TextButton from '@/components/TextButton'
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
      <TextButton label={t('scanner.deleteScan')} color="danger" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <DeleteScanDialog scanId={scanId} onClose={() => setIsConfirming(false)} onDeleted={navigation.goBack} />
      )}
    </>
  )
}

export default DeleteScanButton
