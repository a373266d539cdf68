import { addHours } from 'date-fns'
import { MAP_PACK_CHUNK_BYTES } from '@/domain/mapPack/manifest'
import { createFakes } from '../fakes'
import { createMapBuild, installMapPack, publishMapPack } from '../fakes/mapPack'
import { createStraightRoute } from '../support/drives'
import { flushPromises, startRuntime } from '../support/startRuntime'
import { TRIP_DESTINATION } from '../support/trips'

const TILE_BYTES = Buffer.alloc(MAP_PACK_CHUNK_BYTES + 10, 'tiles')
const BUILD = createMapBuild({ base: { 'features.pmtiles': TILE_BYTES }, credits: ['© OpenStreetMap'] })
const RECORD_KEY = 'mapPack.installation'

let fakes
let stores

const getStatus = () => stores.mapPack.getState().status

const restartApp = async () => {
  stores = (await startRuntime({ fakes })).stores
}

const downloadMap = async () => {
  await stores.mapPack.getState().checkForUpdate()
  await stores.mapPack.getState().startDownload(true)
}

const getStoredBytes = (fileName) => [...fakes.mapPackFiles.contents].find(([name]) => name.endsWith(fileName))[1]

const corruptFile = (fileName) => {
  getStoredBytes(fileName)[0] ^= 1
}

const advanceClock = (hourCount) => {
  fakes.clock.setNow(addHours(fakes.clock.getNow(), hourCount))
  return flushPromises()
}

beforeEach(async () => {
  fakes = createFakes()
  publishMapPack(fakes, BUILD)
  await restartApp()
  await downloadMap()
  fakes.mapPackTransfer.fetchChunk.mockClear()
  jest.spyOn(fakes.mapPackFiles, 'readChunk')
})

describe('the daily verification', () => {
  it('restores a changed tile by downloading its chunk alone', async () => {
    corruptFile('features.pmtiles')

    await advanceClock(24)

    expect(getStoredBytes('features.pmtiles').equals(TILE_BYTES)).toBe(true)
    expect(fakes.mapPackTransfer.fetchChunk).toHaveBeenCalledTimes(1)
  })

  it('opens the router again after a repair', async () => {
    corruptFile('routing.bin')
    await stores.mapPack.getState().getRouter()
    await advanceClock(24)

    await stores.mapPack.getState().getRouter()

    expect(fakes.mapPackOpeners.router.open).toHaveBeenCalledTimes(2)
  })

  it.each([
    ['features.pmtiles', 'ready'],
    ['routing.bin', 'damaged'],
    ['street-search.bin', 'damaged'],
  ])('without a connection, leaves a map with a changed %s %s', async (fileName, expectedStatus) => {
    fakes.connectivity.setOnline(false)
    corruptFile(fileName)

    await advanceClock(24)

    expect(getStatus()).toBe(expectedStatus)
  })

  it('marks the map as damaged when the server no longer has the changed tile', async () => {
    fakes.mapPackTransfer.fetchChunk.mockResolvedValue({ status: 404 })
    corruptFile('features.pmtiles')

    await advanceClock(24)

    expect(getStatus()).toBe('damaged')
  })

  describe('after it has found damage', () => {
    beforeEach(async () => {
      fakes.connectivity.setOnline(false)
      corruptFile('routing.bin')
      await advanceClock(24)
      fakes.connectivity.setOnline(true)
    })

    it('keeps the map out of use after a restart', async () => {
      await restartApp()

      expect(getStatus()).toBe('damaged')
    })

    it('lets a download put the map back in use', async () => {
      await downloadMap()

      await restartApp()

      expect(getStatus()).toBe('ready')
    })
  })

  it('does not run at startup', async () => {
    await installMapPack(fakes, { build: BUILD })

    await restartApp()

    expect(fakes.mapPackFiles.readChunk).not.toHaveBeenCalled()
  })

  it('does not run again within a day, even after a restart', async () => {
    await advanceClock(24)
    fakes.mapPackFiles.readChunk.mockClear()
    await restartApp()

    await advanceClock(23)

    expect(fakes.mapPackFiles.readChunk).not.toHaveBeenCalled()
  })

  it('does not run during a trip', async () => {
    stores.trip.getState().createTrip(TRIP_DESTINATION, createStraightRoute())

    await advanceClock(24)

    expect(fakes.mapPackFiles.readChunk).not.toHaveBeenCalled()
  })
})

describe('a damaged installation record', () => {
  const changeRecord = async (transformText) =>
    fakes.preferenceStorage.setItem(RECORD_KEY, transformText(await fakes.preferenceStorage.getItem(RECORD_KEY)))

  beforeEach(() => fakes.connectivity.setOnline(false))

  it.each([
    ['is truncated', (text) => text.slice(0, 100)],
    ['is lost', () => null],
    ['has a changed checksum', (text) => text.replace(/[\da-f]{64}/, '0'.repeat(64))],
  ])('needs no download when it %s', async (_, transformText) => {
    await changeRecord(transformText)

    await restartApp()

    expect(stores.mapPack.getState()).toMatchObject({ status: 'ready', installed: { manifest: BUILD.manifest } })
  })

  it('needs no download for a map of release 1.0 that has been verified once', async () => {
    fakes.mapPackFiles.contents.clear()
    await installMapPack(fakes, { build: BUILD })
    await restartApp()
    await advanceClock(1)
    await changeRecord(() => null)

    await restartApp()

    expect(getStatus()).toBe('ready')
  })

  it('offers the download when its backup is damaged too', async () => {
    corruptFile('installation.json')
    await changeRecord(() => null)

    await restartApp()

    expect(getStatus()).toBe('missing')
  })

  it('does not bring back a map whose removal was interrupted', async () => {
    await stores.mapPack.getState().replaceInstallation(null)

    await restartApp()

    expect(fakes.mapPackFiles.contents.size).toBe(0)
  })
})
