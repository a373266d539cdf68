import { parsePopulation } from '../../mapPack/osm/parsePopulation'

describe('parsePopulation', () => {
  it.each(['1200300', '1 200 300', '1,200,300', '1.200.300', '1200300 (2014)', '~1200300'])(
    'reads %s',
    (population) => {
      expect(parsePopulation({ population })).toBe(1_200_300)
    },
  )

  it.each([undefined, '0', 'unknown'])('returns null for %s', (population) => {
    expect(parsePopulation({ population })).toBeNull()
  })
})
