import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { deflateSync } from 'node:zlib'
import { PbfWriter } from 'pbf'
import { readOsmPbf } from '../../mapPack/osm/readOsmPbf'

const directory = mkdtempSync(path.join(tmpdir(), 'map-source-'))
afterAll(() => rmSync(directory, { recursive: true }))

const writeInputFile = (bytes) => {
  const filePath = path.join(directory, 'input')
  writeFileSync(filePath, bytes)
  return filePath
}

/** Each field is the suffix of a writer method, a field number of the OSM PBF schema, and a value. */
const encodeMessage = (...fields) => {
  const writer = new PbfWriter()
  fields.forEach(([method, fieldNumber, value]) => writer[`write${method}`](fieldNumber, value))
  return writer.finish()
}

const encodeBlock = (type, message) => {
  const blob = encodeMessage(['BytesField', 3, deflateSync(message)])
  const header = encodeMessage(['StringField', 1, type], ['VarintField', 3, blob.length])
  return Buffer.concat([Buffer.of(0, 0, 0, header.length), header, blob])
}

/** Way 7, tagged highway=primary, joins two nodes whose ids exceed 32 bits. */
const encodeExtract = () => {
  const strings = encodeMessage(...['-', 'highway', 'primary'].map((text) => ['StringField', 1, text]))
  const idDeltas = [2 ** 34, 1]
  const nodes = encodeMessage(
    ['PackedSVarint', 1, idDeltas],
    ['PackedSVarint', 8, [417_000_000, 1]],
    ['PackedSVarint', 9, [448_000_000, 0]],
  )
  const tagFields = [2, 3].map((fieldNumber) => ['PackedVarint', fieldNumber, [fieldNumber - 1]])
  const way = encodeMessage(['VarintField', 1, 7], ...tagFields, ['PackedSVarint', 8, idDeltas])
  const groups = [encodeMessage(['BytesField', 2, nodes]), encodeMessage(['BytesField', 3, way])]
  const data = encodeMessage(['BytesField', 1, strings], ...groups.map((group) => ['BytesField', 2, group]))
  const header = encodeMessage(['VarintField', 32, Date.parse('2026-11-30T20:00:00Z') / 1000])
  return Buffer.concat([encodeBlock('OSMHeader', header), encodeBlock('OSMData', data)])
}

describe('readOsmPbf', () => {
  it('resolves the nodes of a tagged way', async () => {
    const { osm } = await readOsmPbf(writeInputFile(encodeExtract()))
    const [way] = osm.getWays(['highway'])

    expect(osm.getPoints(way.nodeIndexes).map(({ lat }) => lat)).toEqual([41.7, 41.7000001])
  })

  it('dates the data by its replication timestamp', async () => {
    expect((await readOsmPbf(writeInputFile(encodeExtract()))).dataDate).toBe('2026-11-30')
  })

  it.each([
    ['a truncated extract', encodeExtract().subarray(0, -5)],
    ['an XML file', '<?xml version="1.0"?><osm/>'],
    ['an empty file', ''],
  ])('rejects %s', async (_, content) => {
    await expect(readOsmPbf(writeInputFile(content))).rejects.toThrow('as an OpenStreetMap PBF extract')
  })
})
