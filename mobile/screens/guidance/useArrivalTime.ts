import { addSeconds } from 'date-fns/addSeconds'
import { useDependencies } from '@/context/RuntimeContext'
import { useLocale } from '@/hooks/useLocale'

/** Reads the clock directly: the one-minute steps of `useNow` would make the time swing back and forth. */
export const useArrivalTime = (remainingDurationS: number): string => {
  const { clock } = useDependencies()
  return useLocale().formatDate(addSeconds(clock.getNow(), remainingDurationS), 'HH:mm')
}
