import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { createFakes } from '../fakes'

const readFixture = (fileName) => readFileSync(join(__dirname, '../database/fixtures', fileName), 'utf8')

/** An offline phone that holds everything that release 1.0 stores, and the connection to its database. */
export const createReleasedFakes = async () => {
  const fakes = createFakes()
  fakes.connectivity.setOnline(false)
  fakes.billing.getEntitlement.mockRejectedValue(new Error('Store unreachable'))
  fakes.localNotifications.permission.status = 'granted'

  const connection = await fakes.openSqlConnection()
  await connection.execAsync(readFixture('release-1.0.sql'))

  const { asyncStorage, secureStore, mapFileSizes, photoPaths } = JSON.parse(readFixture('release-1.0.json'))
  for (const [key, value] of Object.entries(asyncStorage)) {
    await fakes.preferenceStorage.setItem(key, JSON.stringify(value))
  }
  await fakes.secureStorage.setItem('installId', secureStore.installId)
  for (const [name, sizeBytes] of Object.entries(mapFileSizes)) {
    fakes.mapPackFiles.contents.set(name, Buffer.alloc(sizeBytes))
  }
  fakes.documentPhotos.photoPaths = new Set(photoPaths)
  return { fakes, connection }
}
