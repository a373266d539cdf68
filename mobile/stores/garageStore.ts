import { createStore, type StoreApi } from 'zustand'
import * as VehicleRepository from '@/database/VehicleRepository'
import type { Vehicle, VehicleDetails } from '@/domain/vehicle/vehicle'
import type { StoreDependencies } from '@/runtime/dependencies'

export interface GarageState {
  /** The primary vehicle is first. */
  vehicles: Vehicle[]
  loadVehicles(): Promise<void>
  /** Resolves to the new vehicle's id. */
  addVehicle(details: VehicleDetails): Promise<string>
  updateVehicle(id: string, details: VehicleDetails): Promise<void>
  setPrimaryVehicle(id: string): Promise<void>
  /** Deletes database rows only. Screens call the `deleteVehicle` workflow. */
  deleteVehicleRows(id: string): Promise<void>
}

export type GarageStore = StoreApi<GarageState>

export const createGarageStore = ({ database, clock, createId }: StoreDependencies): GarageStore =>
  createStore((set, get) => ({
    vehicles: [],

    loadVehicles: async () => set({ vehicles: await VehicleRepository.listVehicles(database) }),

    addVehicle: async (details) => {
      const id = createId()
      await VehicleRepository.insertVehicle(database, id, details, clock.getNow())
      await get().loadVehicles()
      return id
    },

    updateVehicle: async (id, details) => {
      await VehicleRepository.updateVehicle(database, id, details)
      await get().loadVehicles()
    },

    setPrimaryVehicle: async (id) => {
      await VehicleRepository.setPrimaryVehicle(database, id)
      await get().loadVehicles()
    },

    deleteVehicleRows: async (id) => {
      await VehicleRepository.deleteVehicle(database, id)
      await get().loadVehicles()
    },
  }))
