import type { ReactElement } from 'react'
import ListRow from '@/components/ListRow'
import type { Destination } from '@/domain/destinations/destination'
import { formatCoordinate } from '@/lang/formatDestination'

interface RecentRowsProps {
  destinations: Destination[]
  onSelect: (destination: Destination) => void
}

const RecentRows = ({ destinations, onSelect }: RecentRowsProps): ReactElement[] =>
  destinations.map((destination) => (
    <ListRow
      key={formatCoordinate(destination.coordinate)}
      icon="history"
      tone="neutral"
      title={destination.label}
      subtitle={destination.detail ?? undefined}
      onPress={() => onSelect(destination)}
    />
  ))

export default RecentRows
