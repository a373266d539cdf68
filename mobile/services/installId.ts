import { z } from 'zod'
import type { KeyValueStorage } from '@/adapters/storage/KeyValueStorage'

const INSTALL_ID_KEY = 'installId'

/** Returns the random id that stands in for an account, creating it on first use. */
export const loadInstallId = async (secureStorage: KeyValueStorage, createId: () => string): Promise<string> => {
  // The server refuses every request with an id that is not a UUID, so a damaged one is replaced.
  const { data: storedId } = z.guid().safeParse(await secureStorage.getItem(INSTALL_ID_KEY))
  if (storedId) {
    return storedId
  }
  const installId = createId()
  await secureStorage.setItem(INSTALL_ID_KEY, installId)
  return installId
}
