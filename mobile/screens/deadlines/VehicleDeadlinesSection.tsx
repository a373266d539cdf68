import type { ReactElement } from 'react'
import ListCard from '@/components/ListCard'
import SectionHeader from '@/components/SectionHeader'
import { listMissingTypes } from '@/domain/deadlines/deadline'
import type { Vehicle } from '@/domain/vehicle/vehicle'
import { useLocale } from '@/hooks/useLocale'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import DeadlineOfferRow from './DeadlineOfferRow'
import DeadlineRow from './DeadlineRow'
import { useDeadlineAccess } from './useDeadlineAccess'
import { useOpenDeadlines } from './useDeadlines'

interface VehicleDeadlinesSectionProps {
  vehicle: Vehicle
}

const VehicleDeadlinesSection = ({ vehicle }: VehicleDeadlinesSectionProps): ReactElement => {
  const { t } = useLocale()
  const navigation = useAppNavigation()
  const { runWithTypeAccess } = useDeadlineAccess(vehicle)
  const deadlines = useOpenDeadlines(vehicle.id)
  const addDeadline = (): void =>
    runWithTypeAccess('inspection', () => navigation.navigate('DeadlineForm', { vehicleId: vehicle.id }))

  return (
    <>
      <SectionHeader title={t('deadlines.deadlines')} action={{ label: t('common.add'), onPress: addDeadline }} />
      <ListCard>
        {deadlines.map((deadline) => (
          <DeadlineRow key={deadline.id} deadline={deadline} />
        ))}
        {listMissingTypes(vehicle, deadlines).map((type) => (
          <DeadlineOfferRow key={type} vehicle={vehicle} type={type} />
        ))}
      </ListCard>
    </>
  )
}

export default VehicleDeadlinesSection
