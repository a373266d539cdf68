import type { ReactElement } from 'react'
import ListCard from '@/components/ListCard'
import SectionHeader from '@/components/SectionHeader'
import type { Vehicle } from '@/domain/vehicle/vehicle'
import { useLocale } from '@/hooks/useLocale'
import VehicleScansRow from '../scanner/VehicleScansRow'
import VehicleDocumentsRow from '../documents/VehicleDocumentsRow'
import VehicleCustomsRow from '../customs/VehicleCustomsRow'
import VehicleAuctionRow from '../auctionHistory/VehicleAuctionRow'
import VehicleQrCardRow from '../qrCard/VehicleQrCardRow'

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
