import type { z } from 'zod'
import type { KeyValueStorage } from '@/adapters/storage/KeyValueStorage'
import { logError } from '@/utils/logError'

/** One JSON value in key-value storage, for preferences and small caches. */
export interface StoredValue<Value> {
  /** Returns null when nothing is stored or the stored text does not match the schema. */
  readValue(): Promise<Value | null>
  writeValue(value: Value): Promise<void>
}

export const createStoredValue = <Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): StoredValue<Value> => ({
  readValue: async () => {
    const json = await storage.getItem(key)
    try {
      return json === null ? null : schema.parse(JSON.parse(json))
    } catch (error) {
      logError(`Parsing stored value "${key}"`, error)
      return null
    }
  },
  writeValue: (value) => storage.setItem(key, JSON.stringify(value)),
})
