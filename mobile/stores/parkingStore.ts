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
  createStore((set, get) => ({
    spot: null,

    loadSpot: async () => set({ spot: await ParkingRepository.findParkingSpot(database) }),

    saveSpot: async (position, note) => {
      const savedAt = clock.getNow().toISOString()
      await ParkingRepository.saveParkingSpot(database, { position, note: note.trim(), savedAt })
      await get().loadSpot()
    },

    updateNote: async (note) => {
      await ParkingRepository.setParkingNote(database, note.trim())
      await get().loadSpot()
    },

    clearSpot: async () => {
      await ParkingRepository.deleteParkingSpot(database)
      await get().loadSpot()
    },
  }))
