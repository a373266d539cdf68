import type { ReactElement } from 'react'
import AppText from '@/components/AppText'
import ListRow from '@/components/ListRow'
import type { Destination } from '@/domain/destinations/destination'
import { getDistanceM } from '@/domain/geo/distance'
import type { LatLon } from '@/domain/geo/LatLon'
import type { SearchResult } from '@/domain/mapSearch/MapSearch'
import { useLocale } from '@/hooks/useLocale'
import { useTravelFormat } from '@/hooks/useTravelFormat'
import { formatResultDetail, toResultDestination } from '@/lang/formatDestination'
import { CATEGORY_BADGES } from './appearance'

interface ResultRowProps {
  result: SearchResult
  origin: LatLon | null
  /** For a list of one category. */
  hidesCategory?: boolean
  onSelect: (destination: Destination) => void
}

const ResultRow = ({ result, origin, hidesCategory, onSelect }: ResultRowProps): ReactElement => {
  const locale = useLocale()
  const { formatRoundedDistance } = useTravelFormat()
  const { category, coordinate } = result
  const destination = toResultDestination(locale, result)
  return (
    <ListRow
      {...CATEGORY_BADGES[category]}
      title={destination.label}
      subtitle={hidesCategory ? (destination.detail ?? undefined) : formatResultDetail(locale, result)}
      trailing={
        origin && (
          <AppText variant="captionStrong" color="textSecondary">
            {formatRoundedDistance(getDistanceM(origin, coordinate))}
          </AppText>
        )
      }
      onPress={() => onSelect(destination)}
    />
  )
}

export default ResultRow
