import { createMemoryReader } from '../../../../mobile/domain/mapPack/ByteRangeReader'
import { openRouter } from '../../../../mobile/domain/routing/openRouter'
import { NIGHT_TIME_MS, TestMap } from '../support/TestMap'

describe('openRouter', () => {
  const map = new TestMap({ a: [0, 0], b: [500, 0] }, { ab: { name: 'Main Street', ref: 'S1' } })
  const { base } = map.buildFiles()
  const request = { origin: map.getPoint('a'), destination: map.getPoint('b'), departureTimeMs: NIGHT_TIME_MS }

  it('gives road numbers but no street names without the street-names pack', () => {
    const { route } = openRouter(createMemoryReader(base), null).findRoute(request)

    expect(route.maneuvers[0]).toMatchObject({ streetName: null, roadNumber: { en: 'S1' } })
  })

  it('rejects the street names of another build', () => {
    const { streetNames } = map.buildFiles({ buildId: 'other' })

    expect(() => openRouter(createMemoryReader(base), createMemoryReader(streetNames))).toThrow(
      expect.objectContaining({ code: 'buildMismatch' }),
    )
  })

  it('throws instead of routing when the file shrinks after opening', () => {
    const reader = createMemoryReader(base)
    const router = openRouter(reader, null)
    reader.readBytes = () => new Uint8Array()

    expect(() => router.findRoute(request)).toThrow(expect.objectContaining({ code: 'truncated' }))
  })
})
