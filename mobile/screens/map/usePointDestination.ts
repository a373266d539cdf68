import { useCallback } from 'react'
import type { Destination } from '@/domain/destinations/destination'
import type { LatLon } from '@/domain/geo/LatLon'
import { useLocale } from '@/hooks/useLocale'
import { toPointDestination } from '@/lang/formatDestination'
import type { MapPackState } from '@/stores/mapPack/mapPackStore'
import { useMapPackQuery } from './useMapPackQuery'

/** Names `coordinate` after the street and settlement at it. */
export const usePointDestination = (coordinate: LatLon): Destination => {
  const locale = useLocale()
  const describeCoordinate = useCallback(
    async ({ getSearch }: MapPackState) => (await getSearch()).describeCoordinate(coordinate, locale.language),
    [coordinate, locale],
  )
  const { status, value } = useMapPackQuery(describeCoordinate)
  return toPointDestination(locale, coordinate, status === 'ready' ? value : null)
}
