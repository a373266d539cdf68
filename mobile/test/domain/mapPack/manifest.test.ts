import { parseManifest } from '@/domain/mapPack/manifest'

const createManifest = (fileName) => ({
  formatVersion: 1,
  buildId: '20261201-0a1b2c3d',
  name: 'Georgia',
  dataDate: '2026-12-01',
  bounds: { west: 40, south: 41, east: 47, north: 44 },
  credits: [],
  packs: {
    base: { sizeBytes: 3, files: [{ name: fileName, sizeBytes: 3, chunkSha256: ['a'.repeat(64)] }] },
    streetNames: { sizeBytes: 0, files: [] },
  },
})

describe('parseManifest', () => {
  it('accepts a valid manifest', () => {
    expect(parseManifest(createManifest('routing.bin'))).toEqual(createManifest('routing.bin'))
  })

  it.each([
    ['another version, whatever its fields', { formatVersion: 2 }, 'unsupportedVersion'],
    ['a file name with a directory', createManifest('../routing.bin'), 'corrupt'],
    ['a web page', '<html></html>', 'corrupt'],
  ])('rejects %s', (_, json, code) => {
    expect(() => parseManifest(json)).toThrow(expect.objectContaining({ code }))
  })
})
