import { useState, type ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import StateCard from '@/components/states/StateCard'
import { SPACING } from '@/config/theme.config'
import { useStores } from '@/context/RuntimeContext'
import type { VehicleDocument } from '@/domain/documents/document'
import { useLocale } from '@/hooks/useLocale'
import type { PageOffset } from '@/utils/createSwipeGesture'
import PhotoSourceButtons from './PhotoSourceButtons'
import { usePhotoUri } from './useDocuments'
import ZoomablePhoto from './ZoomablePhoto'

interface DocumentPhotoProps {
  document: VehicleDocument
  onSwipe: (pageOffset: PageOffset) => void
}

/** The photo, or why it cannot be shown and the buttons that replace it. */
const DocumentPhoto = ({ document, onSwipe }: DocumentPhotoProps): ReactElement => {
  const { t } = useLocale()
  const { documents } = useStores()
  const photoUri = usePhotoUri(document)
  const [isUnreadable, setIsUnreadable] = useState(false)

  if (photoUri && !isUnreadable) {
    return (
      <ZoomablePhoto
        uri={photoUri}
        label={t(`documents.${document.type}`)}
        onError={() => setIsUnreadable(true)}
        onSwipe={onSwipe}
      />
    )
  }

  const problem = isUnreadable ? 'unreadable' : 'missing'
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <StateCard
        icon="image-off-outline"
        tone="warning"
        title={t(`documents.${problem}Title`)}
        message={t(`documents.${problem}Message`)}
      >
        <PhotoSourceButtons
          maxPhotoCount={1}
          onSelect={([sourceUri]) => documents.getState().replacePhoto(document, sourceUri)}
        />
      </StateCard>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg },
})

export default DocumentPhoto
