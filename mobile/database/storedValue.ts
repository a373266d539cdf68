import type { z } from 'zod'
import type { KeyValueStorage } from '@/adapters/storage/KeyValueStorage'
import { logError } from '@/utils/logError'
import { jsonTextSchema } from './columnSchemas'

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
    const { data, error } = jsonTextSchema.pipe(schema).nullable().safeParse(json)
    if (error) {
      logError(`Parsing stored value "${key}"`, error)
    }
    return data ?? null
  },
  writeValue: (value) => storage.setItem(key, JSON.stringify(value)),
})
