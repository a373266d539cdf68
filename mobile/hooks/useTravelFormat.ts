import { useMemo } from 'react'
import { useStore } from 'zustand'
import { useStores } from '@/context/RuntimeContext'
import { createTravelFormat, type TravelFormat } from '@/lang/formatTravel'
import { useLocale } from './useLocale'

export const useTravelFormat = (): TravelFormat => {
  const locale = useLocale()
  const distanceUnit = useStore(useStores().settings, (state) => state.distanceUnit)
  return useMemo(() => createTravelFormat(locale, distanceUnit), [locale, distanceUnit])
}
