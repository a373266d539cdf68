import { randomUUID } from 'node:crypto'
import { loadInstallId } from '@/services/installId'
import { createMemoryStorage } from '../fakes/core'

const INSTALL_ID = '3f2b8c1e-5a47-4d09-9b6e-7c1d2e3f4a5b'

describe('loadInstallId', () => {
  it('returns the stored id on later calls', async () => {
    const storage = createMemoryStorage()
    await loadInstallId(storage, () => INSTALL_ID)

    expect(await loadInstallId(storage, randomUUID)).toBe(INSTALL_ID)
  })

  it('replaces a stored id that is not a UUID', async () => {
    const storage = createMemoryStorage()
    await storage.setItem('installId', '3f2b8c1e')

    expect(await loadInstallId(storage, () => INSTALL_ID)).toBe(INSTALL_ID)
  })
})
