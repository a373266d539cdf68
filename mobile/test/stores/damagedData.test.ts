import { createRuntime } from '@/runtime/createRuntime'
import { hasStorageWarning } from '@/stores/storageHealthStore'
import { deleteVehicle } from '@/stores/workflows/deleteVehicle'
import { createReleasedFakes } from '../support/releasedData'
import { flushPromises, startRuntime } from '../support/startRuntime'

const startAfterStatement = async (sql) => {
  const { fakes, connection } = await createReleasedFakes()
  await connection.execAsync(sql)
  return { ...(await startRuntime({ fakes })), connection }
}

const hasWarning = ({ storageHealth }) => hasStorageWarning(storageHealth.getState())

describe('a damaged row', () => {
  it.each([
    ['vehicles', "fuel = 'x'", 'garage', { vehicles: [] }],
    ['scans', "detailsJson = '{'", 'scans', { scans: [] }],
    ['scans', "detailsJson = '{}'", 'scans', { scans: [] }],
    ['activeTrip', "routeJson = '{}'", 'trip', { trip: null }],
    ['deadlines', "dueDate = '2027-13-45'", 'deadlines', { deadlines: [] }],
    ['places', "lat = 'x'", 'places', { places: [] }],
    ['parkingSpot', "savedAt = ''", 'parking', { spot: null }],
    ['news', "textsJson = 'null'", 'notices', { news: [] }],
    ['auctionHistories', "recordsJson = '[1]'", 'auction', { histories: [] }],
  ])('of %s with %s is omitted', async (table, assignment, storeName, expectedState) => {
    const { stores } = await startAfterStatement(`UPDATE ${table} SET ${assignment}`)

    expect(stores[storeName].getState()).toMatchObject(expectedState)
  })

  it('does not hide the other rows of its table', async () => {
    const { stores } = await startAfterStatement("UPDATE deadlines SET dueDate = 'x' WHERE id = 'oil'")

    expect(stores.deadlines.getState().deadlines).toMatchObject([{ id: 'inspection' }])
  })

  it('raises the warning', async () => {
    const { stores } = await startAfterStatement("UPDATE valuations SET detailsJson = '{}'")

    expect(hasWarning(stores)).toBe(true)
  })

  it('keeps its photo', async () => {
    const { fakes } = await startAfterStatement("UPDATE documents SET type = 'x'")

    expect([...fakes.documentPhotos.photoPaths]).toEqual(['photo.jpg'])
  })

  it('gets every reminder when only its reminder days are damaged', async () => {
    const { stores } = await startAfterStatement("UPDATE deadlines SET reminderDaysJson = '[7,'")

    expect(stores.deadlines.getState().deadlines[0].reminderDays).toEqual([7, 3, 1])
  })
})

describe('an unreadable table', () => {
  it.each(['vehicles', 'valuations', 'places', 'activeTrip', 'scans', 'deadlines', 'news', 'documents'])(
    '%s does not keep another feature from loading',
    async (table) => {
      const { stores } = await startAfterStatement(`ALTER TABLE ${table} RENAME TO unreadable`)

      expect(stores.parking.getState().spot.note).toBe('Level -2')
    },
  )

  it('raises the warning', async () => {
    const { stores } = await startAfterStatement('ALTER TABLE scans RENAME TO unreadable')

    expect(hasWarning(stores)).toBe(true)
  })

  it('is loaded a minute after it becomes readable', async () => {
    const { stores, fakes, connection } = await startAfterStatement('ALTER TABLE deadlines RENAME TO unreadable')
    await connection.execAsync('ALTER TABLE unreadable RENAME TO deadlines')

    fakes.clock.setNow('2027-01-08T09:13:00')
    await flushPromises()

    expect([fakes.localNotifications.scheduled.size, hasWarning(stores)]).toEqual([2, false])
  })

  it.each(['deadlines', 'vehicles'])('%s cancels no reminder', async (table) => {
    const { fakes, connection } = await createReleasedFakes()
    await startRuntime({ fakes })
    await connection.execAsync(`ALTER TABLE ${table} RENAME TO unreadable`)

    await startRuntime({ fakes })

    expect(fakes.localNotifications.scheduled.size).toBe(2)
  })

  it('does not make the deletion of a vehicle look failed', async () => {
    const { runtime } = await startAfterStatement('ALTER TABLE news RENAME TO unreadable')

    await expect(deleteVehicle(runtime, 'fit')).resolves.toBeUndefined()
  })
})

describe('unreadable preferences', () => {
  it('fall back to their defaults when they are not JSON', async () => {
    const { fakes } = await createReleasedFakes()
    await fakes.preferenceStorage.setItem('settings', '{"language":')

    const { stores } = await startRuntime({ fakes })

    expect(stores.settings.getState().language).toBe('en')
  })

  it('delete no map file', async () => {
    const { fakes } = await createReleasedFakes()
    const { getItem } = fakes.preferenceStorage
    fakes.preferenceStorage.getItem = (key) =>
      key === 'mapPack.installation' ? Promise.reject(new Error('I/O error')) : getItem(key)

    await startRuntime({ fakes })

    expect(fakes.mapPackFiles.contents.size).toBe(2)
  })
})

describe('a database that does not open', () => {
  it('fails the start', async () => {
    const { fakes, connection } = await createReleasedFakes()
    await connection.execAsync('PRAGMA user_version = 1000')

    await expect(createRuntime(fakes).ensureStarted()).rejects.toThrow('Unsupported database user_version 1000')
  })
})
