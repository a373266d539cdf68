import type { KeyValueStorage } from '@/adapters/storage/KeyValueStorage'

const INSTALL_ID_KEY = 'installId'

/** Returns the random id that stands in for an account, creating it on first use. */
export const loadInstallId = async (secureStorage: KeyValueStorage, createId: () => string): Promise<string> => {
  const storedId = await secureStorage.getItem(INSTALL_ID_KEY)
  if (storedId) {
    return storedId
  }
  const installId = createId()
  await secureStorage.setItem(INSTALL_ID_KEY, installId)
  return installId
}
