import type { ReactElement } from 'react'
import ListCard from '@/components/ListCard'
import type { Vehicle } from '@/domain/vehicle/vehicle'
import DeadlineOfferRow from './DeadlineOfferRow'
import DeadlineRow from './DeadlineRow'
import { useOpenDeadlines } from './useDeadlines'

interface NextDeadlineCardProps {
  vehicle: Vehicle
}

const NextDeadlineCard = ({ vehicle }: NextDeadlineCardProps): ReactElement => {
  const deadline = useOpenDeadlines(vehicle.id).at(0)
  return (
    <ListCard>
      {deadline ? <DeadlineRow deadline={deadline} /> : <DeadlineOfferRow vehicle={vehicle} type="inspection" />}
    </ListCard>
  )
}

export default NextDeadlineCard
