import { useState, type ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import ChipGroup from '@/components/ChipGroup'
import Sheet from '@/components/overlays/Sheet'
import { SPACING } from '@/config/theme.config'
import { useStores } from '@/context/RuntimeContext'
import type { DocumentType } from '@/domain/documents/document'
import { useLocale } from '@/hooks/useLocale'
import PhotoSourceButtons from './PhotoSourceButtons'
import { useDocumentTypeOptions } from './useDocuments'

interface AddDocumentSheetProps {
  vehicleId: string
  isVisible: boolean
  onClose: () => void
}

const MAX_PICKED_PHOTO_COUNT = 10

const AddDocumentSheet = ({ vehicleId, isVisible, onClose }: AddDocumentSheetProps): ReactElement => {
  const { t } = useLocale()
  const { documents } = useStores()
  const typeOptions = useDocumentTypeOptions()
  const [type, setType] = useState<DocumentType>('registration')

  return (
    <Sheet title={t('documents.add')} isVisible={isVisible} onClose={onClose}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <ChipGroup label={t('documents.type')} options={typeOptions} value={type} onChange={setType} />
        <PhotoSourceButtons
          maxPhotoCount={MAX_PICKED_PHOTO_COUNT}
          onSelect={(sourceUris) => documents.getState().addDocuments(vehicleId, type, sourceUris).then(onClose)}
        />
      </ScrollView>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl },
})

export default AddDocumentSheet
