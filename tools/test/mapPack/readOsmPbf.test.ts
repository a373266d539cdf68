import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { writeOsmPbf } from '../../bench/mapBuild/writeOsmPbf'
import { parseOsmPbf, readOsmPbf } from '../../mapPack/osm/readOsmPbf'

/** Node ids exceed 32 bits. */
const NODE_IDS = [2 ** 34, 2 ** 34 + 1]
const ELEMENTS = [
  { type: 'node', id: NODE_IDS[0], lat: 41.7, lon: 44.8 },
  { type: 'node', id: NODE_IDS[1], lat: 41.7000001, lon: 44.8, tags: { name: 'თბილისი' } },
  { type: 'way', id: 7, refs: NODE_IDS, tags: { highway: 'primary' } },
  { type: 'relation', id: 8, members: [{ type: 'way', ref: 7, role: 'outer' }] },
]

const directory = mkdtempSync(path.join(tmpdir(), 'map-source-'))
const extractPath = path.join(directory, 'extract.osm.pbf')

beforeEach(() => writeOsmPbf(extractPath, ELEMENTS, new Date('2026-11-30T20:00:00Z')))
afterAll(() => rmSync(directory, { recursive: true }))

describe('parseOsmPbf', () => {
  it('passes on every element', async () => {
    const elements = []

    await parseOsmPbf(extractPath, (element) => elements.push(element))

    expect(elements).toEqual(ELEMENTS)
  })
})

describe('readOsmPbf', () => {
  it('resolves the nodes of a tagged way', async () => {
    const { osm } = await readOsmPbf(extractPath)
    const [way] = osm.getWays(['highway'])

    expect(osm.getPoints(way.nodeIndexes).map(({ lat }) => lat)).toEqual([41.7, 41.7000001])
  })

  it('dates the data by its replication timestamp', async () => {
    expect((await readOsmPbf(extractPath)).dataDate).toBe('2026-11-30')
  })

  it.each([
    ['a truncated extract', (bytes) => bytes.subarray(0, -5)],
    ['an XML file', () => '<?xml version="1.0"?><osm/>'],
    ['an empty file', () => ''],
  ])('rejects %s', async (_, replaceContent) => {
    writeFileSync(extractPath, replaceContent(readFileSync(extractPath)))

    await expect(readOsmPbf(extractPath)).rejects.toThrow('as an OpenStreetMap PBF extract')
  })
})
