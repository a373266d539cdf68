import { useState, type ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import ActionButton from '@/components/ActionButton'
import Banner from '@/components/Banner'
import CardList from '@/components/layout/CardList'
import ScreenFrame from '@/components/layout/ScreenFrame'
import SectionHeader from '@/components/SectionHeader'
import ReadOnlyBanner from '@/components/states/ReadOnlyBanner'
import StateCard from '@/components/states/StateCard'
import { SPACING } from '@/config/theme.config'
import type { VehicleDocument } from '@/domain/documents/document'
import { getVehicleName } from '@/domain/vehicle/vehicle'
import { useAccess } from '@/hooks/useAccess'
import { useLocale } from '@/hooks/useLocale'
import { useVehicle } from '@/hooks/useVehicles'
import { joinCaption } from '@/lang/locale'
import type { ScreenProps } from '@/navigation/routeTypes'
import MissingVehicleScreen from '../vehicleDetail/MissingVehicleScreen'
import AddDocumentSheet from './AddDocumentSheet'
import DocumentCard from './DocumentCard'
import { useDocuments } from './useDocuments'

/** Two columns fit the longest Georgian type from this screen width on, at the default text size. */
const MIN_GRID_WIDTH = 356

const groupInPairs = (documents: VehicleDocument[]): VehicleDocument[][] =>
  documents.flatMap((_, index) => (index % 2 === 0 ? [documents.slice(index, index + 2)] : []))

const renderGridRow = ([left, right]: VehicleDocument[]): ReactElement => (
  <View style={styles.row}>
    <View style={styles.cell}>
      <DocumentCard document={left} />
    </View>
    <View style={styles.cell}>{right && <DocumentCard document={right} />}</View>
  </View>
)

const renderListRow = ([document]: VehicleDocument[]): ReactElement => <DocumentCard document={document} isRow />

const DocumentsScreen = ({ route }: ScreenProps<'Documents'>): ReactElement => {
  const { t } = useLocale()
  const { isReadOnly, runWithAccess } = useAccess()
  const vehicle = useVehicle(route.params.vehicleId)
  const documents = useDocuments(route.params.vehicleId)
  const { width, fontScale } = useWindowDimensions()
  const [isAdding, setIsAdding] = useState(false)

  if (!vehicle) {
    return <MissingVehicleScreen />
  }

  const isGrid = width >= MIN_GRID_WIDTH * fontScale
  const count = documents.length
  const addAction = {
    label: t('documents.add'),
    icon: isReadOnly ? 'lock' : 'plus',
    onPress: () => runWithAccess('documents', () => setIsAdding(true)),
  } as const

  const header =
    count > 0 ? (
      <>
        {isReadOnly && <ReadOnlyBanner feature="documents" />}
        <SectionHeader title={joinCaption(getVehicleName(vehicle), t('documents.photoCount', { count }))} />
      </>
    ) : (
      <StateCard
        icon="file-document-multiple-outline"
        title={t('documents.emptyTitle')}
        message={t('documents.emptyMessage')}
        action={addAction}
      />
    )

  return (
    <ScreenFrame title={t('documents.title')} footer={count > 0 && <ActionButton {...addAction} />}>
      <CardList
        data={isGrid ? groupInPairs(documents) : documents.map((document) => [document])}
        keyExtractor={([{ id }]) => id}
        renderCard={isGrid ? renderGridRow : renderListRow}
        header={header}
        footer={<Banner tone="info" icon="shield-lock-outline" message={t('documents.privacy')} />}
      />
      <AddDocumentSheet vehicleId={vehicle.id} isVisible={isAdding} onClose={() => setIsAdding(false)} />
    </ScreenFrame>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  cell: { flex: 1 },
})

export default DocumentsScreen
