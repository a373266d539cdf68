import type { ReactElement } from 'react'
import ListRow from '@/components/ListRow'
import type { Vehicle } from '@/domain/vehicle/vehicle'
import { useLocale } from '@/hooks/useLocale'
import { usePaidFeatureLink } from '@/hooks/usePaidFeatureLink'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useQrCard } from './useQrCard'

interface VehicleQrCardRowProps {
  vehicle: Vehicle
}

const VehicleQrCardRow = ({ vehicle: { id: vehicleId } }: VehicleQrCardRowProps): ReactElement => {
  const { t } = useLocale()
  const navigation = useAppNavigation()
  const card = useQrCard(vehicleId)
  const link = usePaidFeatureLink('qrCard', () => navigation.navigate('QrCard', { vehicleId }), card !== undefined)
  return (
    <ListRow
      icon="qrcode"
      tone={card?.status === 'unlinked' ? 'danger' : 'primary'}
      title={t('qrCard.title')}
      subtitle={t(`qrCard.${card?.status ?? 'rowHint'}`)}
      {...link}
    />
  )
}

export default VehicleQrCardRow
