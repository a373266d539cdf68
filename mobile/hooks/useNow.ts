import { useStore } from 'zustand'
import { useStores } from '@/context/RuntimeContext'

/** The current time, accurate to about a minute. */
export const useNow = (): Date => useStore(useStores().device, (state) => state.now)
