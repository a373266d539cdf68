import type { ReactElement } from 'react'
import type { IconName } from '@/components/Icon'
import ListRow from '@/components/ListRow'
import type { Destination } from '@/domain/destinations/destination'
import type { LatLon } from '@/domain/geo/LatLon'
import { formatAddress } from '@/lang/formatDestination'
import { usePointDestination } from '../usePointDestination'

interface PointRowProps {
  icon: IconName
  title: string
  coordinate: LatLon
  onSelect: (destination: Destination) => void
}

/** A point with its address. */
const PointRow = ({ icon, title, coordinate, onSelect }: PointRowProps): ReactElement => {
  const destination = usePointDestination(coordinate)
  return (
    <ListRow
      icon={icon}
      tone="info"
      title={title}
      subtitle={formatAddress(destination)}
      onPress={() => onSelect(destination)}
    />
  )
}

export default PointRow
