import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import AppText from '@/components/AppText'
import IconButton from '@/components/IconButton'
import type { VehicleDocument } from '@/domain/documents/document'
import { useLocale } from '@/hooks/useLocale'
import type { PageOffset } from '@/utils/createSwipeGesture'

interface DocumentPagerProps {
  documents: VehicleDocument[]
  index: number
  onChangePage: (pageOffset: PageOffset) => void
}

const DocumentPager = ({ documents, index, onChangePage }: DocumentPagerProps): ReactElement => {
  const { t, formatDate } = useLocale()
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        label={t('documents.previous')}
        color="text"
        isDisabled={index === 0}
        onPress={() => onChangePage(-1)}
      />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" isCentered>
          {t(`documents.${documents[index].type}`)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {formatDate(documents[index].createdAt)}
        </AppText>
      </View>
      <IconButton
        icon="chevron-right"
        label={t('documents.next')}
        color="text"
        isDisabled={index === documents.length - 1}
        onPress={() => onChangePage(1)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, alignItems: 'center' },
})

export default DocumentPager
