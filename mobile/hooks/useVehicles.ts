import { useStore } from 'zustand'
import { useStores } from '@/context/RuntimeContext'
import type { Vehicle } from '@/domain/vehicle/vehicle'

/** The garage, with the primary vehicle first. */
export const useVehicles = (): Vehicle[] => useStore(useStores().garage, (state) => state.vehicles)

export const useVehicle = (vehicleId: string | null | undefined): Vehicle | undefined =>
  useVehicles().find(({ id }) => id === vehicleId)
