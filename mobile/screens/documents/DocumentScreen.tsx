import { useState, type ReactElement } from 'react'
import IconButton from '@/components/IconButton'
import ScreenFrame from '@/components/layout/ScreenFrame'
import DeleteDialog from '@/components/overlays/DeleteDialog'
import PickerSheet from '@/components/overlays/PickerSheet'
import { useStores } from '@/context/RuntimeContext'
import { useAccess } from '@/hooks/useAccess'
import { useAsyncAction } from '@/hooks/useAsyncAction'
import { useLocale } from '@/hooks/useLocale'
import type { ScreenProps } from '@/navigation/routeTypes'
import type { PageOffset } from '@/utils/createSwipeGesture'
import DocumentPager from './DocumentPager'
import DocumentPhoto from './DocumentPhoto'
import { useDocuments, useDocumentTypeOptions } from './useDocuments'

const DocumentScreen = ({ navigation, route }: ScreenProps<'Document'>): ReactElement => {
  const { vehicleId, documentId } = route.params
  const { t } = useLocale()
  const store = useStores().documents
  const { runWithAccess } = useAccess()
  const typeOptions = useDocumentTypeOptions()
  const documents = useDocuments(vehicleId)
  const document = documents.find(({ id }) => id === documentId)
  const [overlay, setOverlay] = useState<'type' | 'deletion' | null>(null)
  const [saveType] = useAsyncAction(store.getState().setDocumentType)

  // The screen stays mounted while it closes after a deletion.
  if (!document) {
    return <ScreenFrame title={t('documents.title')}>{null}</ScreenFrame>
  }

  const index = documents.indexOf(document)

  const changePage = (pageOffset: PageOffset): void => {
    const nextIndex = index + pageOffset
    if (nextIndex >= 0 && nextIndex < documents.length) {
      navigation.setParams({ documentId: documents[nextIndex].id })
    }
  }

  return (
    <ScreenFrame
      title={t('documents.position', { position: index + 1, total: documents.length })}
      actions={
        <>
          <IconButton
            icon="tag-edit-outline"
            label={t('documents.changeType')}
            color="onAppBar"
            onPress={() => runWithAccess('documents', () => setOverlay('type'))}
          />
          <IconButton
            icon="trash-can-outline"
            label={t('documents.deleteDocument')}
            color="onAppBar"
            onPress={() => setOverlay('deletion')}
          />
        </>
      }
      footer={<DocumentPager documents={documents} index={index} onChangePage={changePage} />}
    >
      <DocumentPhoto key={document.photoPath} document={document} onSwipe={changePage} />
      <PickerSheet
        label={t('documents.type')}
        options={typeOptions}
        value={document.type}
        isVisible={overlay === 'type'}
        onChange={(type) => saveType(document, type)}
        onClose={() => setOverlay(null)}
      />
      {overlay === 'deletion' && (
        <DeleteDialog
          title={t('documents.deleteTitle')}
          message={t('documents.deleteMessage')}
          onDelete={() => store.getState().deleteDocument(documentId)}
          onClose={() => setOverlay(null)}
          onDeleted={navigation.goBack}
        />
      )}
    </ScreenFrame>
  )
}

export default DocumentScreen
