import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { setTimeout } from 'node:timers/promises'
import { gunzipSync } from 'node:zlib'
import { MAP_PACK_CHUNK_BYTES } from '../../../mobile/domain/mapPack/manifest'
import { BOUNDARY_RELATION_IDS } from '../../mapPack/boundaries'
import { buildMapPacks } from '../../mapPack/buildMapPacks'
import { OsmData } from '../../mapPack/osm/OsmData'
import { readManifest } from '../../mapPack/packDirectory'
import { buildRouting } from '../../mapPack/routing/buildRouting'
import { listStreetNames } from '../../mapPack/routing/listStreetNames'
import { TestMap } from './support/TestMap'

const { elements } = new TestMap(
  { a: [0, 0], b: [500, 0], c: [600, 0] },
  { ab: { name: 'Lane' }, bc: { highway: 'primary', name: 'Avenue' } },
)

const createFileStep =
  (fileName, content) =>
  async ({ outputDirectory }) => {
    writeFileSync(path.join(outputDirectory, fileName), content)
    return { base: [fileName], streetNames: [] }
  }

const writeTextFile = createFileStep('text.bin', 'abc')
const failStep = () => Promise.reject(new Error('Disk full'))

describe('buildMapPacks', () => {
  let packDirectory

  const buildPacks = (steps, mapElements = elements) =>
    buildMapPacks(
      {
        name: 'Test',
        dataDate: '2026-12-01',
        credits: [],
        osm: OsmData.fromElements(mapElements),
        getElevationM: null,
      },
      { packDirectory, steps, reportProgress() {} },
    )

  beforeEach(() => {
    packDirectory = mkdtempSync(path.join(tmpdir(), 'map-packs-'))
  })

  afterEach(() => rmSync(packDirectory, { recursive: true }))

  it('publishes the size and checksum of each file', async () => {
    await buildPacks([writeTextFile])

    const chunkSha256 = ['ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad']
    expect(readManifest(packDirectory).packs.base.files).toMatchObject([
      { name: 'text.bin', sizeBytes: 3, chunkSha256 },
    ])
  })

  describe('with a file of two chunks', () => {
    const buildLastChunk = async () => {
      const { buildId, packs } = await buildPacks([
        createFileStep('text.bin', `${' '.repeat(MAP_PACK_CHUNK_BYTES)}end`),
      ])
      return { file: packs.base.files[0], gzipBytes: readFileSync(path.join(packDirectory, buildId, 'text.bin.1.gz')) }
    }

    it('writes a gzip copy of each chunk', async () => {
      const { gzipBytes } = await buildLastChunk()

      expect(gunzipSync(gzipBytes).toString()).toBe('end')
    })

    it('publishes the size of each gzip copy', async () => {
      const { file, gzipBytes } = await buildLastChunk()

      expect(file.chunkGzipBytes).toEqual([expect.any(Number), gzipBytes.length])
    })
  })

  it('does not compress a tile archive again', async () => {
    const { packs } = await buildPacks([createFileStep('features.pmtiles', 'abc')])

    expect(packs.base.files[0].chunkGzipBytes).toBeUndefined()
  })

  it('lets the other steps end before it removes a failed build', async () => {
    const writeLater = jest.fn((context) => setTimeout(20, context).then(writeTextFile))

    await expect(buildPacks([writeLater, failStep])).rejects.toThrow('Disk full')

    await expect(writeLater.mock.results[0].value).resolves.toMatchObject({ base: ['text.bin'] })
  })

  it('leaves the published build whole when a step fails', async () => {
    const manifest = await buildPacks([writeTextFile])
    const fileNames = readdirSync(packDirectory, { recursive: true })

    await expect(buildPacks([writeTextFile, failStep])).rejects.toThrow('Disk full')

    expect(readManifest(packDirectory)).toEqual(manifest)
    expect(readdirSync(packDirectory, { recursive: true })).toEqual(fileNames)
  })

  it('removes builds older than the previous one, and nothing else', async () => {
    writeFileSync(path.join(packDirectory, 'notes.txt'), '')
    await buildPacks([])
    const previous = await buildPacks([])
    const current = await buildPacks([])

    expect(new Set(readdirSync(packDirectory))).toEqual(
      new Set([previous.buildId, current.buildId, 'manifest.json', 'notes.txt']),
    )
  })

  it.each(Object.values(BOUNDARY_RELATION_IDS))('fails without boundary relation %i', async (relationId) => {
    const remainingElements = elements.filter(({ id }) => id !== relationId)

    await expect(buildPacks([], remainingElements)).rejects.toThrow(new RegExp(`${relationId} .* is missing`))
  })

  it('fails when a boundary is not closed', async () => {
    const openElements = elements.map((element) => ({ ...element, refs: element.refs?.slice(0, 4) }))

    await expect(buildPacks([], openElements)).rejects.toThrow('is broken')
  })

  it('lists the street names of a published pack by importance', async () => {
    await buildPacks([buildRouting])

    expect(listStreetNames(packDirectory).map(({ name }) => name.en)).toEqual(['Avenue', 'Lane'])
  })
})
