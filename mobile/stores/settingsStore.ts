import { createStore, type StoreApi } from 'zustand'
import { createStoredValue } from '@/database/storedValue'
import { getDefaultSettings, settingsSchema, type Settings } from '@/domain/settings/settings'
import type { StoreDependencies } from '@/runtime/dependencies'
import { createSerialQueue } from '@/utils/createSerialQueue'

export interface SettingsState extends Settings {
  loadSettings(): Promise<void>
  updateSettings(changes: Partial<Settings>): Promise<void>
}

export type SettingsStore = StoreApi<SettingsState>

export const createSettingsStore = ({ preferenceStorage, deviceLanguageCodes }: StoreDependencies): SettingsStore => {
  // Only the user's own choices are stored, so the language follows the phone until one is chosen.
  const storedChoices = createStoredValue(preferenceStorage, 'settings', settingsSchema.partial())
  const enqueueTask = createSerialQueue()

  return createStore((set) => ({
    ...getDefaultSettings(deviceLanguageCodes),

    loadSettings: async () => set((await storedChoices.readValue()) ?? {}),

    updateSettings: (changes) =>
      enqueueTask(async () => {
        await storedChoices.writeValue({ ...(await storedChoices.readValue()), ...changes })
        set(changes)
      }),
  }))
}
