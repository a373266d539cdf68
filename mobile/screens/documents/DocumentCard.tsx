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
}

const DocumentCard = ({ document }: DocumentCardProps): ReactElement => {
  const colors = useColors()
  const { t, formatDate } = useLocale()
  const { PhotoView } = useDependencies()
  const navigation = useAppNavigation()
  const photoUri = usePhotoUri(document)

  return (
    <Card
      onPress={() => navigation.navigate('Document', { vehicleId: document.vehicleId, documentId: document.id })}
      style={styles.card}
    >
      {photoUri ? (
        <View aria-hidden style={[styles.thumbnail, { backgroundColor: colors.surfaceMuted }]}>
          <PhotoView uri={photoUri} label="" isThumbnail />
        </View>
      ) : (
        <View style={[styles.thumbnail, styles.missing, { backgroundColor: colors.warningTint }]}>
          <Icon name="image-off-outline" color="warning" size={32} />
          <AppText variant="captionStrong" color="warning" isCentered>
            {t('documents.missing')}
          </AppText>
        </View>
      )}
      <View style={styles.texts}>
        <AppText variant="captionStrong">{t(`documents.${document.type}`)}</AppText>
        <AppText variant="caption" color="textSecondary">
          {formatDate(document.createdAt, 'd MMM yyyy')}
        </AppText>
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 0, overflow: 'hidden' },
  thumbnail: { aspectRatio: 4 / 3 },
  missing: { alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
  texts: { padding: 10 },
})

export default DocumentCard
