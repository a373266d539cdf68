import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import AppText from '@/components/AppText'
import Card from '@/components/Card'
import Icon from '@/components/Icon'
import { SPACING } from '@/config/theme.config'
import { useDependencies } from '@/context/RuntimeContext'
import type { VehicleDocument } from '@/domain/documents/document'
import { useColors } from '@/hooks/useColors'
import { useLocale } from '@/hooks/useLocale'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { usePhotoUri } from './useDocuments'

interface DocumentCardProps {
  document: VehicleDocument
  /** Puts the thumbnail beside the texts instead of above them. */
  isRow?: boolean
}

const DocumentCard = ({ document, isRow }: DocumentCardProps): ReactElement => {
  const colors = useColors()
  const { t, formatDate } = useLocale()
  const { PhotoView } = useDependencies()
  const navigation = useAppNavigation()
  const photoUri = usePhotoUri(document)
  const thumbnailStyle = isRow ? styles.rowThumbnail : styles.thumbnail

  return (
    <Card
      onPress={() => navigation.navigate('Document', { vehicleId: document.vehicleId, documentId: document.id })}
      style={[styles.card, isRow && styles.row]}
    >
      {photoUri ? (
        <View aria-hidden style={[thumbnailStyle, { backgroundColor: colors.surfaceMuted }]}>
          <PhotoView uri={photoUri} label="" isThumbnail />
        </View>
      ) : (
        <View style={[thumbnailStyle, styles.missing, { backgroundColor: colors.warningTint }]}>
          <Icon name="image-off-outline" color="warning" size={32} />
        </View>
      )}
      <View style={isRow ? styles.rowTexts : styles.texts}>
        <AppText variant="captionStrong">{t(`documents.${document.type}`)}</AppText>
        <AppText variant="caption" color={photoUri ? 'textSecondary' : 'warning'}>
          {photoUri ? formatDate(document.createdAt, 'd MMM yyyy') : t('documents.missing')}
        </AppText>
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 0, overflow: 'hidden' },
  thumbnail: { aspectRatio: 4 / 3 },
  missing: { alignItems: 'center', justifyContent: 'center' },
  texts: { padding: 10 },
  row: { flexDirection: 'row' },
  rowThumbnail: { width: 88, minHeight: 72 },
  rowTexts: { flex: 1, justifyContent: 'center', padding: SPACING.md },
})

export default DocumentCard
