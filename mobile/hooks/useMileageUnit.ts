import { useStore } from 'zustand'
import { useStores } from '@/context/RuntimeContext'
import type { MileageUnit } from '@/domain/vehicle/vehicle'

export const useMileageUnit = (): MileageUnit => useStore(useStores().settings, (state) => state.mileageUnit)
