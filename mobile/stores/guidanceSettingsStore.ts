import { z } from 'zod'
import { createStore, type StoreApi } from 'zustand'
import { createStoredValue } from '@/database/storedValue'
import { VOICES } from '@/domain/voice/phrases'
import type { StoreDependencies } from '@/runtime/dependencies'

const guidanceSettingsSchema = z.object({
  voice: z.enum(VOICES).default('female'),
  isMuted: z.boolean().default(false),
  /** The driver has been told that road signs take precedence, and was asked for background location. */
  hasSeenDriveNotice: z.boolean().default(false),
})

type GuidanceSettings = z.infer<typeof guidanceSettingsSchema>

export interface GuidanceSettingsState extends GuidanceSettings {
  loadSettings(): Promise<void>
  /** Takes effect at once, even if it cannot be stored: muting must never fail. */
  updateSettings(changes: Partial<GuidanceSettings>): Promise<void>
}

export type GuidanceSettingsStore = StoreApi<GuidanceSettingsState>

export const createGuidanceSettingsStore = ({ preferenceStorage }: StoreDependencies): GuidanceSettingsStore => {
  const storedSettings = createStoredValue(preferenceStorage, 'guidanceSettings', guidanceSettingsSchema)

  return createStore((set, get) => ({
    ...guidanceSettingsSchema.parse({}),

    loadSettings: async () => set((await storedSettings.readValue()) ?? {}),

    updateSettings: (changes) => {
      set(changes)
      return storedSettings.writeValue(guidanceSettingsSchema.parse(get()))
    },
  }))
}
