import { useStore } from 'zustand'
import { useStores } from '@/context/RuntimeContext'

export const useIsOnline = (): boolean => useStore(useStores().device, (state) => state.isOnline)
