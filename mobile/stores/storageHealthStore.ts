import { createStore, type StoreApi } from 'zustand'

export interface StorageHealthState {
  /** A query has omitted a row that it could not parse. */
  hasDamagedRow: boolean
  /** The last attempt to load the stored data failed for at least one feature. */
  hasUnloadedFeature: boolean
  isWarningDismissed: boolean
  reportDamagedRow(): void
  setHasUnloadedFeature(hasUnloadedFeature: boolean): void
  /** Hides the warning until the app starts again. */
  dismissWarning(): void
}

export type StorageHealthStore = StoreApi<StorageHealthState>

export const hasStorageWarning = ({
  hasDamagedRow,
  hasUnloadedFeature,
  isWarningDismissed,
}: StorageHealthState): boolean => (hasDamagedRow || hasUnloadedFeature) && !isWarningDismissed

export const createStorageHealthStore = (): StorageHealthStore =>
  createStore((set) => ({
    hasDamagedRow: false,
    hasUnloadedFeature: false,
    isWarningDismissed: false,
    reportDamagedRow: () => set({ hasDamagedRow: true }),
    setHasUnloadedFeature: (hasUnloadedFeature) => set({ hasUnloadedFeature }),
    dismissWarning: () => set({ isWarningDismissed: true }),
  }))
