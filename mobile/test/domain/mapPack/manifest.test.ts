import { parseManifest } from '@/domain/mapPack/manifest'

const createManifest = (fileFields = {}) => ({
  formatVersion: 1,
  buildId: '20261201-0a1b2c3d',
  name: 'Georgia',
  dataDate: '2026-12-01',
  bounds: { west: 40, south: 41, east: 47, north: 44 },
  credits: [],
  packs: {
    base: {
      sizeBytes: 3,
      files: [{ name: 'routing.bin', sizeBytes: 3, chunkSha256: ['a'.repeat(64)], ...fileFields }],
    },
    streetNames: { sizeBytes: 0, files: [] },
  },
})

describe('parseManifest', () => {
  it('accepts a valid manifest', () => {
    expect(parseManifest(createManifest())).toEqual(createManifest())
  })

  it('ignores a field that a later builder adds', () => {
    expect(parseManifest(createManifest({ laterField: 1 }))).toEqual(createManifest())
  })

  it.each([
    ['another version, whatever its fields', { formatVersion: 2 }, 'unsupportedVersion'],
    ['a file name with a directory', createManifest({ name: '../routing.bin' }), 'corrupt'],
    ['a file with a chunk that has no checksum', createManifest({ sizeBytes: 3_000_000 }), 'corrupt'],
    ['a web page', '<html></html>', 'corrupt'],
  ])('rejects %s', (_, json, code) => {
    expect(() => parseManifest(json)).toThrow(expect.objectContaining({ code }))
  })
})
