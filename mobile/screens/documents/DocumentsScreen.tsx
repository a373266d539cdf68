import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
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

interface GridRow {
  left: VehicleDocument
  right?: VehicleDocument
}

const toGridRows = (documents: VehicleDocument[]): GridRow[] =>
  documents.flatMap((left, index) => (index % 2 === 0 ? { left, right: documents.at(index + 1) } : []))

const renderGridRow = ({ left, right }: GridRow): ReactElement => (
  <View style={styles.row}>
    <View style={styles.cell}>
      <DocumentCard document={left} />
    </View>
    <View style={styles.cell}>{right && <DocumentCard document={right} />}</View>
  </View>
)

const DocumentsScreen = ({ route }: ScreenProps<'Documents'>): ReactElement => {
  const { t } = useLocale()
  const { isReadOnly, runWithAccess } = useAccess()
  const vehicle = useVehicle(route.params.vehicleId)
  const documents = useDocuments(route.params.vehicleId)
  const [isAdding, setIsAdding] = useState(false)

  if (!vehicle) {
    return <MissingVehicleScreen />
  }

  const count = documents.length
  const addAction = {
    label: t('documents.add'),
    icon: 'plus',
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
        data={toGridRows(documents)}
        keyExtractor={({ left }) => left.id}
        renderCard={renderGridRow}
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
