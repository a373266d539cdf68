import { randomBytes } from 'node:crypto'
import { MAP_PACK_CHUNK_BYTES } from '@/domain/mapPack/manifest'
import { MapPackError } from '@/domain/mapPack/MapPackError'
import { createFakes } from '../fakes'
import { addGzipCopies, createMapBuild, installMapPack, parseChunkRequest, publishMapPack } from '../fakes/mapPack'
import { flushPromises, startRuntime } from '../support/startRuntime'

const ROUTING_BYTES = randomBytes(2 * MAP_PACK_CHUNK_BYTES + 10)
const BUILD = createMapBuild({ base: { 'routing.bin': ROUTING_BYTES } })
const NEXT_BUILD = createMapBuild({ buildId: 'build-2' })

let fakes
let getState

const restartApp = async () => {
  getState = (await startRuntime({ fakes })).stores.mapPack.getState
}

const startWithInstalledMap = async (options = {}) => {
  await installMapPack(fakes, { build: BUILD, ...options })
  await restartApp()
}

const downloadMap = async (hasStreetNames = true) => {
  await getState().checkForUpdate()
  await getState().startDownload(hasStreetNames)
}

/** Serves the first chunk, and passes every later request to `handleRequest`. */
const interceptAfterFirstChunk = (handleRequest) => {
  const { fetchChunk } = fakes.mapPackTransfer
  fetchChunk.mockImplementationOnce(fetchChunk.getMockImplementation()).mockImplementation(handleRequest)
}

const rejectRequest = () => Promise.reject(new Error('Connection reset'))

const listRequests = () =>
  fakes.mapPackTransfer.fetchChunk.mock.calls
    .map(([request]) => parseChunkRequest(request))
    .map(({ fileName, byteOffset }) => `${fileName} ${byteOffset}`)

const listStoredNames = () => [...fakes.mapPackFiles.contents.keys()]
const listPackFileNames = () => listStoredNames().filter((name) => name.startsWith('build-'))
const findStoredName = (fileName) => listStoredNames().find((name) => name.endsWith(fileName))

beforeEach(() => {
  fakes = createFakes()
  publishMapPack(fakes, BUILD)
})

describe('first download', () => {
  beforeEach(restartApp)

  it('stores a file of several chunks byte for byte', async () => {
    await downloadMap()

    const reader = await getState().getFileReader('routing.bin')
    expect(ROUTING_BYTES.equals(reader.readBytes(0, reader.byteLength))).toBe(true)
  })

  it('opens the router without street names when they were left out', async () => {
    await downloadMap(false)

    await getState().getRouter()

    expect(fakes.mapPackOpeners.router.open).toHaveBeenCalledWith(expect.anything(), null)
  })

  it('resumes after the stored chunks when the connection returns', async () => {
    interceptAfterFirstChunk(rejectRequest)
    await downloadMap()
    fakes.connectivity.setOnline(false)
    fakes.mapPackTransfer.fetchChunk.mockClear()
    publishMapPack(fakes, BUILD)

    fakes.connectivity.setOnline(true)
    await flushPromises()

    expect(getState().status).toBe('ready')
    expect(listRequests()[0]).toBe('routing.bin 2097152')
  })

  it('keeps its progress through a restart without a connection', async () => {
    interceptAfterFirstChunk(rejectRequest)
    await downloadMap()
    fakes.connectivity.setOnline(false)

    await restartApp()

    expect(getState().download).toMatchObject({ status: 'offline', receivedBytes: 2_097_152 })
  })

  it('discards the partial files of a build that is no longer published', async () => {
    interceptAfterFirstChunk(rejectRequest)
    await downloadMap()
    publishMapPack(fakes, NEXT_BUILD)

    await restartApp()

    expect(getState().installed.manifest.buildId).toBe('build-2')
    expect(listStoredNames().join()).not.toContain('build-1')
  })

  it('leaves nothing behind when cancelled', async () => {
    interceptAfterFirstChunk((_request, signal) => new Promise((_, reject) => signal.addEventListener('abort', reject)))
    void downloadMap()
    await flushPromises()

    await getState().cancelDownload()

    expect(getState().download).toBeNull()
    expect(listStoredNames()).toEqual([])
  })

  it.each([
    ['a wrong checksum', { status: 206, bytes: Buffer.alloc(MAP_PACK_CHUNK_BYTES) }],
    ['a response that ignores the range', { status: 200, bytes: Buffer.alloc(0) }],
  ])('installs nothing after %s', async (_, response) => {
    interceptAfterFirstChunk(async () => response)

    await downloadMap()

    expect(getState()).toMatchObject({ status: 'missing', download: { status: 'failed' } })
  })

  it('requests a chunk again after a single failure', async () => {
    fakes.mapPackTransfer.fetchChunk.mockImplementationOnce(rejectRequest)

    await downloadMap()

    expect(getState().status).toBe('ready')
  })

  it('requests nothing when the packs would use the reserved space', async () => {
    fakes.mapPackFiles.getFreeBytes.mockResolvedValue(22_000_000)

    await downloadMap()

    expect(getState().download.status).toBe('noSpace')
    expect(listRequests()).toEqual([])
  })

  it('reports a disk that fills up during the download', async () => {
    fakes.mapPackFiles.writeChunk.mockImplementation(async () => {
      fakes.mapPackFiles.getFreeBytes.mockResolvedValue(0)
      throw new Error('ENOSPC')
    })

    await downloadMap()

    expect(getState().download.status).toBe('noSpace')
  })
})

describe('compressed download', () => {
  beforeEach(() => {
    publishMapPack(fakes, addGzipCopies(BUILD))
    return restartApp()
  })

  it('requests the gzip copy of each chunk', async () => {
    await downloadMap()

    expect(fakes.mapPackTransfer.fetchChunk.mock.calls[1][0].url).toBe(
      'http://localhost/map-packs/build-1/routing.bin/chunks/1',
    )
    expect(getState().status).toBe('ready')
  })

  it('counts its progress in compressed bytes', async () => {
    interceptAfterFirstChunk(rejectRequest)

    await downloadMap()

    expect(getState().download).toMatchObject({ receivedBytes: 209_715, totalBytes: 419_442 })
  })

  it('needs space for the inflated files', async () => {
    fakes.mapPackFiles.getFreeBytes.mockResolvedValue(22_000_000)

    await downloadMap()

    expect(getState().download.status).toBe('noSpace')
  })
})

describe('update', () => {
  it('keeps the installed map usable while the new one is incomplete', async () => {
    await startWithInstalledMap()
    publishMapPack(fakes, NEXT_BUILD)
    interceptAfterFirstChunk(rejectRequest)
    await downloadMap()

    await restartApp()

    expect(getState()).toMatchObject({ status: 'ready', installed: { manifest: { buildId: 'build-1' } } })
  })

  it('downloads only the street names when the base pack is current', async () => {
    await startWithInstalledMap({ hasStreetNames: false })

    await downloadMap()

    expect(listRequests()).toEqual(['road-names.bin 0', 'street-search.bin 0', 'street-labels.pmtiles 0'])
  })

  it('replaces the base pack too when the street names are of a newer build', async () => {
    await startWithInstalledMap({ hasStreetNames: false })
    publishMapPack(fakes, NEXT_BUILD)

    await downloadMap()

    expect(listPackFileNames().map((name) => name.slice(0, 7))).toEqual(Array(7).fill('build-2'))
  })

  it('opens a new router afterwards', async () => {
    await startWithInstalledMap()
    await getState().getRouter()
    publishMapPack(fakes, NEXT_BUILD)
    await downloadMap()

    await getState().getRouter()

    expect(fakes.mapPackOpeners.router.open).toHaveBeenCalledTimes(2)
  })
})

describe('installed map', () => {
  it('is not opened at startup', async () => {
    await startWithInstalledMap()

    expect(fakes.mapPackOpeners.router.open).not.toHaveBeenCalled()
  })

  it('is damaged when a file is truncated', async () => {
    await installMapPack(fakes)
    fakes.mapPackFiles.contents.set(findStoredName('features.pmtiles'), Buffer.alloc(1))

    await restartApp()

    expect(getState().status).toBe('damaged')
  })

  it('is missing on a phone that was restored without its files', async () => {
    await installMapPack(fakes)
    fakes.mapPackFiles.contents.clear()

    await restartApp()

    expect(getState().status).toBe('missing')
  })

  it('is damaged when the router refuses it', async () => {
    await startWithInstalledMap()
    fakes.mapPackOpeners.router.open.mockImplementation(() => {
      throw new MapPackError('corrupt', 'Invalid header')
    })

    await expect(getState().getRouter()).rejects.toThrow('Invalid header')

    expect(getState().status).toBe('damaged')
  })

  it('is repaired by downloading only the chunk that differs', async () => {
    await startWithInstalledMap()
    fakes.mapPackFiles.contents.get(findStoredName('routing.bin'))[MAP_PACK_CHUNK_BYTES] ^= 1
    getState().reportFailure(new MapPackError('corrupt', 'Invalid section'))

    await downloadMap()

    expect(listRequests()).toEqual(['routing.bin 2097152'])
    expect(getState().status).toBe('ready')
  })

  it('closes a file that finishes opening after the map was removed', async () => {
    await startWithInstalledMap()
    const file = { close: jest.fn() }
    fakes.mapPackFiles.openFile = () =>
      getState()
        .removeMap()
        .then(() => file)

    await expect(getState().getFileReader('routing.bin')).rejects.toThrow('removed')

    expect(file.close).toHaveBeenCalled()
  })

  it('keeps the base pack when the street names are removed', async () => {
    await startWithInstalledMap()

    await getState().removeStreetNames()

    expect(getState()).toMatchObject({ status: 'ready', hasStreetNames: false })
    expect(listPackFileNames()).toHaveLength(4)
  })
})

describe('a disk that map files have filled', () => {
  const refuseWritesWhileFilesExist = () => {
    const { setItem } = fakes.preferenceStorage
    fakes.preferenceStorage.setItem = (key, value) =>
      listStoredNames().length > 0 ? Promise.reject(new Error('Disk full')) : setItem(key, value)
  }

  it('is freed by removing the map', async () => {
    await startWithInstalledMap()
    refuseWritesWhileFilesExist()

    await getState().removeMap()

    expect(listStoredNames()).toEqual([])
  })

  it('is freed by cancelling the download', async () => {
    await restartApp()
    interceptAfterFirstChunk(() => Promise.reject(new Error('Connection lost')))
    await downloadMap()
    refuseWritesWhileFilesExist()

    await getState().cancelDownload()

    expect(listStoredNames()).toEqual([])
  })
})
