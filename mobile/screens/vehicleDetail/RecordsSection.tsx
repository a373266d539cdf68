import type { ReactElement } from 'react'
import ListCard from '@/components/ListCard'
import SectionHeader from '@/components/SectionHeader'
import type { Vehicle } from '@/domain/vehicle/vehicle'
import { useLocale } from '@/hooks/useLocale'
import VehicleAuctionRow from '../auctionHistory/VehicleAuctionRow'
import VehicleCustomsRow from '../customs/VehicleCustomsRow'
import VehicleDocumentsRow from '../documents/VehicleDocumentsRow'
import VehicleQrCardRow from '../qrCard/VehicleQrCardRow'
import VehicleScansRow from '../scanner/VehicleScansRow'

interface RecordsSectionProps {
  vehicle: Vehicle
}

const RecordsSection = ({ vehicle }: RecordsSectionProps): ReactElement => {
  const { t } = useLocale()
  return (
    <>
      <SectionHeader title={t('garage.records')} />
      <ListCard>
        <VehicleScansRow vehicle={vehicle} />
        <VehicleDocumentsRow vehicle={vehicle} />
        <VehicleCustomsRow vehicle={vehicle} />
        <VehicleAuctionRow vehicle={vehicle} />
        <VehicleQrCardRow vehicle={vehicle} />
      </ListCard>
    </>
  )
}

export default RecordsSection
