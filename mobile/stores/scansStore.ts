import { createStore, type StoreApi } from 'zustand'
import * as ScanRepository from '@/database/ScanRepository'
import type { Scan } from '@/domain/obd/scan'
import type { StoreDependencies } from '@/runtime/dependencies'
import { logError } from '@/utils/logError'

export interface ScansState {
  /** The stored scans, newest first. */
  scans: Scan[]
  /** A scan that is only in memory: the sample, or one that could not be stored. */
  unsavedScan: Scan | null
  loadScans(): Promise<void>
  /** Never rejects: a scan that cannot be stored becomes `unsavedScan`, so that the driver still gets the verdict. */
  addScan(scan: Scan): Promise<void>
  /** Stores a new or changed scan. The sample is never stored. */
  saveScan(scan: Scan): Promise<void>
  deleteScan(id: string): Promise<void>
}

export type ScansStore = StoreApi<ScansState>

export const findScan = ({ scans, unsavedScan }: ScansState, scanId: string): Scan | undefined =>
  unsavedScan?.id === scanId ? unsavedScan : scans.find(({ id }) => id === scanId)

export const createScansStore = ({ database }: StoreDependencies): ScansStore =>
  createStore((set, get) => ({
    scans: [],
    unsavedScan: null,

    loadScans: async () => set({ scans: await ScanRepository.listScans(database) }),

    addScan: async (scan) => {
      try {
        await get().saveScan(scan)
      } catch (error) {
        logError(`Storing scan ${scan.id}`, error)
        set({ unsavedScan: scan })
      }
    },

    saveScan: async (scan) => {
      if (scan.isSample) {
        set({ unsavedScan: scan })
        return
      }
      await ScanRepository.saveScan(database, scan)
      await get().loadScans()
      if (get().unsavedScan?.id === scan.id) {
        set({ unsavedScan: null })
      }
    },

    deleteScan: async (id) => {
      await ScanRepository.deleteScan(database, id)
      await get().loadScans()
    },
  }))
