import { createHash } from 'node:crypto'
import { createElement } from 'react'
import { View } from 'react-native'
import { GEORGIA_BOUNDS } from '@/adapters/mapView/MapView'
import { createMemoryReader } from '@/domain/mapPack/ByteRangeReader'
import { listChunks } from '@/domain/mapPack/chunks'
import { MAP_PACK_FORMAT_VERSION } from '@/domain/mapPack/compatibility'
import { listInstallationFiles } from '@/domain/mapPack/installation'
import { MAP_PACK_CHUNK_BYTES } from '@/domain/mapPack/manifest'
import { createFakeMapSearch } from './createFakeMapSearch'
import { createFakeRouter } from './createFakeRouter'

const computeSha256 = (bytes) => createHash('sha256').update(bytes).digest('hex')

const describePack = (contents) => {
  const files = Object.entries(contents).map(([name, bytes]) => ({
    name,
    sizeBytes: bytes.length,
    chunkSha256: Array.from({ length: Math.ceil(bytes.length / MAP_PACK_CHUNK_BYTES) }, (_, index) =>
      computeSha256(bytes.subarray(index * MAP_PACK_CHUNK_BYTES, (index + 1) * MAP_PACK_CHUNK_BYTES)),
    ),
  }))
  return { sizeBytes: files.reduce((sum, file) => sum + file.sizeBytes, 0), files }
}

/** Returns a manifest and its files' `contents`. `base` and `streetNames` add or replace files, as bytes by name. */
export const createMapBuild = ({ buildId = 'build-1', base = {}, streetNames = {}, ...manifestFields } = {}) => {
  const createFiles = (...names) => Object.fromEntries(names.map((name) => [name, Buffer.from(`${buildId} ${name}`)]))
  const baseFiles = { ...createFiles('routing.bin', 'search.bin', 'backdrop.pmtiles', 'features.pmtiles'), ...base }
  const streetFiles = { ...createFiles('road-names.bin', 'street-search.bin', 'street-labels.pmtiles'), ...streetNames }
  const manifest = {
    formatVersion: MAP_PACK_FORMAT_VERSION,
    buildId,
    name: 'Georgia',
    dataDate: '2026-12-01',
    bounds: GEORGIA_BOUNDS,
    credits: [],
    packs: { base: describePack(baseFiles), streetNames: describePack(streetFiles) },
    ...manifestFields,
  }
  return { manifest, contents: { ...baseFiles, ...streetFiles } }
}

/** Lists a gzip copy of a tenth of the size for every chunk of `build`. */
export const addGzipCopies = (build) => {
  const manifest = structuredClone(build.manifest)
  for (const file of Object.values(manifest.packs).flatMap(({ files }) => files)) {
    file.chunkGzipBytes = listChunks([file]).map(({ byteLength }) => Math.floor(byteLength / 10))
  }
  return { ...build, manifest }
}

/** Returns the file and the position in it that a request for a range or a gzip copy asks for. */
export const parseChunkRequest = ({ url, headers }) => {
  const [, fileName, chunkIndex] = /map-packs\/[^/]+\/([^/]+)(?:\/chunks\/(\d+))?$/.exec(url)
  return chunkIndex
    ? { fileName, byteOffset: chunkIndex * MAP_PACK_CHUNK_BYTES, status: 200 }
    : { fileName, byteOffset: Number(/\d+/.exec(headers.Range)[0]), status: 206 }
}

/** Makes the fake server offer `build`. */
export const publishMapPack = ({ server, mapPackTransfer }, build = createMapBuild()) => {
  server.setHandler('GET /map-packs/manifest.json', () => ({ body: build.manifest }))
  mapPackTransfer.fetchChunk.mockImplementation(async (request) => {
    const { fileName, byteOffset, status } = parseChunkRequest(request)
    return { status, bytes: build.contents[fileName].subarray(byteOffset, byteOffset + request.byteLength) }
  })
}

/** Stores a downloaded map. Call it before the runtime starts. */
export const installMapPack = (fakes, { hasStreetNames = true, build = createMapBuild() } = {}) => {
  const installation = { manifest: build.manifest, hasStreetNames }
  for (const { name, storedName } of listInstallationFiles(installation)) {
    fakes.mapPackFiles.contents.set(storedName, Buffer.from(build.contents[name]))
  }
  return fakes.preferenceStorage.setItem('mapPack.installation', JSON.stringify(installation))
}

const createMemoryPackFiles = () => {
  const contents = new Map()
  return {
    contents,
    getDirectoryUrl: () => 'file:///map-packs/',
    getFreeBytes: jest.fn(async () => 12_400_000_000),
    listFileSizes: async () => new Map([...contents].map(([name, bytes]) => [name, bytes.length])),
    openFile: async (name) => ({ ...createMemoryReader(contents.get(name)), close: () => undefined }),
    readChunk: async (name, byteOffset, byteLength) => contents.get(name).subarray(byteOffset, byteOffset + byteLength),
    writeChunk: jest.fn(async (name, byteOffset, bytes) => {
      const stored = contents.get(name) ?? Buffer.alloc(0)
      contents.set(
        name,
        Buffer.concat([stored.subarray(0, byteOffset), bytes, stored.subarray(byteOffset + bytes.length)]),
      )
    }),
    deleteFile: async (name) => void contents.delete(name),
  }
}

/** An installed pack opens as `router` and `mapSearch`. */
export const createMapPackFakes = () => {
  const router = createFakeRouter()
  const mapSearch = createFakeMapSearch()
  return {
    router,
    mapSearch,
    MapView: (props) => createElement(View, { testID: 'map', ...props }),
    mapPackFiles: createMemoryPackFiles(),
    mapPackTransfer: { fetchChunk: jest.fn(), computeSha256: async (bytes) => computeSha256(bytes) },
    mapPackOpeners: {
      router: { fileNames: { base: 'routing.bin', streetNames: 'road-names.bin' }, open: jest.fn(() => router) },
      search: { fileNames: { base: 'search.bin', streetNames: 'street-search.bin' }, open: jest.fn(() => mapSearch) },
    },
  }
}
