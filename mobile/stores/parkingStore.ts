import { createStore, type StoreApi } from 'zustand'
import * as ParkingRepository from '@/database/ParkingRepository'
import type { ParkingSpot, Position } from '@/domain/parking/parkingSpot'
import type { StoreDependencies } from '@/runtime/dependencies'

export interface ParkingState {
  spot: ParkingSpot | null
  loadSpot(): Promise<void>
  /** Replaces the stored spot. */
  saveSpot(position: Position | null, note: string): Promise<void>
  updateNote(note: string): Promise<void>
  clearSpot(): Promise<void>
}

export type ParkingStore = StoreApi<ParkingState>

export const createParkingStore = ({ database, clock }: StoreDependencies): ParkingStore =>
  createStore((set, get) => {
    const writeSpot = async (spot: ParkingSpot): Promise<void> => {
      await ParkingRepository.saveParkingSpot(database, { ...spot, note: spot.note.trim() })
      await get().loadSpot()
    }

    return {
      spot: null,

      loadSpot: async () => set({ spot: await ParkingRepository.getParkingSpot(database) }),

      saveSpot: (position, note) => writeSpot({ position, note, savedAt: clock.getNow().toISOString() }),

      updateNote: async (note) => {
        const { spot } = get()
        if (spot) {
          await writeSpot({ ...spot, note })
        }
      },

      clearSpot: async () => {
        await ParkingRepository.deleteParkingSpot(database)
        set({ spot: null })
      },
    }
  })
