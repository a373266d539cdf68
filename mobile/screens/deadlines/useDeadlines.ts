import { useMemo } from 'react'
import { useStore } from 'zustand'
import { useStores } from '@/context/RuntimeContext'
import type { Deadline } from '@/domain/deadlines/deadline'

/** Every deadline, with the earliest due date first. */
export const useDeadlines = (): Deadline[] => useStore(useStores().deadlines, (state) => state.deadlines)

export const useOpenDeadlines = (vehicleId: string): Deadline[] => {
  const deadlines = useDeadlines()
  return useMemo(
    () => deadlines.filter((deadline) => deadline.vehicleId === vehicleId && !deadline.isDone),
    [deadlines, vehicleId],
  )
}
