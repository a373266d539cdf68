import type { ReactElement } from 'react'
import ListRow from '@/components/ListRow'
import type { Vehicle } from '@/domain/vehicle/vehicle'
import { useLocale } from '@/hooks/useLocale'
import { usePaidFeatureLink } from '@/hooks/usePaidFeatureLink'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useDocuments } from './useDocuments'

interface VehicleDocumentsRowProps {
  vehicle: Vehicle
}

const VehicleDocumentsRow = ({ vehicle: { id: vehicleId } }: VehicleDocumentsRowProps): ReactElement => {
  const { t } = useLocale()
  const navigation = useAppNavigation()
  const count = useDocuments(vehicleId).length
  const link = usePaidFeatureLink('documents', () => navigation.navigate('Documents', { vehicleId }), count > 0)
  return (
    <ListRow
      icon="file-document-outline"
      title={t('documents.title')}
      subtitle={count > 0 ? t('documents.photoCount', { count }) : t('documents.rowHint')}
      {...link}
    />
  )
}

export default VehicleDocumentsRow
