import fc from 'fast-check'
import { createMemoryReader } from '../../../../mobile/domain/mapPack/ByteRangeReader'
import { openMapSearch } from '../../../../mobile/domain/mapSearch/openMapSearch'
import { encodeSearchFile } from '../../../mapPack/search/encodeSearchFile'
import { SEARCH_FEATURES } from './searchFixture'

const TBILISI = { lat: 41.69, lon: 44.8 }
const KUTAISI = { lat: 42.27, lon: 42.7 }
const OPTIONS = { origin: TBILISI, language: 'en', limit: 10 }

const createReader = (features, buildId = 'build-1') => createMemoryReader(encodeSearchFile(buildId, features))
const search = openMapSearch(createReader(SEARCH_FEATURES.base), createReader(SEARCH_FEATURES.streetNames))
const findFirst = (query, options?) => search.searchText(query, { ...OPTIONS, ...options })[0]

describe('searchText', () => {
  it.each(['ქუთაისი', 'Kutaisi', 'qutaisi', 'Кутаиси', 'kut', 'ქუთაისის', 'ქ. ქუთაისი'])(
    'ranks the city above a nearby street of its name for %s',
    (query) => {
      expect(findFirst(query).name).toBe('Kutaisi')
    },
  )

  it.each(['kutasi', 'kutiasi', 'kutaosi', 'kutailsi', 'gutaisi'])('tolerates the typo in %s', (query) => {
    expect(findFirst(query).name).toBe('Kutaisi')
  })

  it('keeps a result while a digraph is half typed', () => {
    expect(['mt', 'mts', 'mtsk', 'mtskh'].map((query) => findFirst(query).name)).toEqual(Array(4).fill('Mtskheta'))
  })

  it.each([
    ['ჭავჭავაძის გამზ. 12', '12'],
    ['12 chavchavadze ave', '12'],
    ['пр. Чавчавадзе, д. 12 а', '12a'],
    ['I. Chavchavadze street 12a, Tbilisi 0179, Georgia', '12a'],
    ['chavchavadze 17', '15-19'],
    ['пр. Чавчавадзе 12, г. Тбилиси', '12'],
    ['ჭავჭავაძის 12 ბინა 5', '12'],
    ['chavchavadze 12b', '12'],
  ])('finds the address %s', (query, houseNumber) => {
    expect(findFirst(query).name).toBe(`Ilia Chavchavadze Avenue ${houseNumber}`)
  })

  it.each([
    ['a node with a shortened street name', 20],
    ['a way', 30],
    ['a multipolygon', 40],
    ['an associatedStreet member', 50],
  ])('indexes the address of %s', (_, houseNumber) => {
    expect(findFirst(`chavchavadze ${houseNumber}`).name).toBe(`Ilia Chavchavadze Avenue ${houseNumber}`)
  })

  it('returns the street for a house that the map lacks', () => {
    expect(findFirst('chavchavadze 99').name).toBe('Ilia Chavchavadze Avenue')
  })

  it.each([
    ['9 aprili', 'street'],
    ['9 aprili 9', 'address'],
  ])('tells the number in a name from a house number in %s', (query, category) => {
    expect(findFirst(query).category).toBe(category)
  })

  it('joins the ways of a street into one result', () => {
    expect(search.searchText('chavchavadze', OPTIONS).map(({ area }) => area)).toEqual(['Tbilisi', 'Kutaisi'])
  })

  it('keeps neighbouring streets apart when their main names are in another script', () => {
    expect(findFirst('charentsi').name).toBe('Charentsi Street')
  })

  it('ranks the nearer street first, although its name lacks the given name', () => {
    expect(findFirst('ilia chavchavadze', { origin: KUTAISI }).area).toBe('Kutaisi')
  })

  it.each([
    ['kutaisi chavchavadze', 'Chavchavadze Street'],
    ['аптека кутаиси', 'Panacea'],
    ['გლდანი 3 მკრ', 'Gldani Microdistrict III'],
    ['გლდანი 1 მკრ 3', 'Gldani Microdistrict I 3'],
    ['kazbegi', 'Stepantsminda'],
    ['eastpoint', 'East Point'],
    ['stepan tsminda', 'Stepantsminda'],
    ['east point entrance', 'East Point'],
    ['Unmapped Wine Bar, 12 Chavchavadze Ave', 'Ilia Chavchavadze Avenue 12'],
    ['заправка', 'Near Oil'],
    ['tskhinvali', 'Tskhinvali'],
  ])('answers %s with %s', (query, expectedName) => {
    expect(findFirst(query).name).toBe(expectedName)
  })

  it('names the municipality of a village after its town', () => {
    expect(findFirst('akhalsopeli mtskheta', { origin: KUTAISI }).area).toBe('Mtskheta Municipality')
  })

  it('finds every feature by each spelling that the map displays', () => {
    for (const { name } of Object.values(SEARCH_FEATURES).flat()) {
      for (const [language, text] of Object.entries(name ?? {})) {
        expect(search.searchText(text, { ...OPTIONS, language }).map((result) => result.name)).toContain(text)
      }
    }
  })

  it.each(['abroad', '', '?!'])('returns nothing for "%s"', (query) => {
    expect(search.searchText(query, OPTIONS)).toEqual([])
  })

  it('returns at most `limit` results for any text', () => {
    fc.assert(
      fc.property(fc.string(), (query) => {
        expect(search.searchText(query, { ...OPTIONS, limit: 2 }).length).toBeLessThanOrEqual(2)
      }),
      { seed: 1 },
    )
  })
})

describe('searchText with more matching sites than it scores', () => {
  const createSites = (count, name, area, importance) =>
    Array.from({ length: count }, (_, index) => ({
      category: 'shop',
      importance,
      point: { lat: 41 + index / 1000, lon: 44 },
      name: { en: name },
      area: { en: area },
      aliases: [],
      formerNames: [],
    }))
  const chainSearch = openMapSearch(
    createReader([
      ...createSites(3000, 'Major', 'Batumi', 20),
      ...createSites(3000, 'Minor', 'Tbilisi', 5),
      ...createSites(1, 'Minor', 'Batumi', 4),
    ]),
    null,
  )

  it('finds the nearest branch of a chain', () => {
    const origin = { lat: 43.9, lon: 44 }

    expect(chainSearch.searchText('minor', { ...OPTIONS, origin })[0].coordinate).toEqual(origin)
  })

  it('finds a chain whose branches are neither important nor near', () => {
    expect(chainSearch.searchText('minor', OPTIONS)).toHaveLength(10)
  })

  it('finds the only branch in a distant town of many sites', () => {
    expect(chainSearch.searchText('minor batumi', OPTIONS)).toMatchObject([{ name: 'Minor', area: 'Batumi' }])
  })
})

describe('findNearest', () => {
  it('lists each reachable site once, nearest first', () => {
    expect(search.findNearest('fuel', OPTIONS).map(({ name }) => name)).toEqual(['Near Oil', null])
  })

  it('keeps the far end of a row of equal sites', () => {
    const lats = search.findNearest('charging', OPTIONS).map(({ coordinate }) => coordinate.lat)

    expect(lats).toEqual([41.73, 41.731, 41.732])
  })

  it('leaves out private sites', () => {
    expect(search.findNearest('parking', OPTIONS)).toEqual([])
  })
})

describe('describeCoordinate', () => {
  it.each([
    [41.7105, 44.7611, { street: 'Ilia Chavchavadze Avenue 12', settlement: 'Tbilisi' }],
    [41.7101, 44.775, { street: 'Ilia Chavchavadze Avenue', settlement: 'Tbilisi' }],
    [41.841, 44.72, { street: null, settlement: 'Mtskheta' }],
    [43, 45, { street: null, settlement: null }],
  ])('names %f, %f', (lat, lon, expected) => {
    expect(search.describeCoordinate({ lat, lon }, 'en')).toEqual(expected)
  })
})

describe('openMapSearch', () => {
  it('finds no street without the street-names pack', () => {
    expect(openMapSearch(createReader(SEARCH_FEATURES.base), null).searchText('chavchavadze', OPTIONS)).toEqual([])
  })

  it('opens files without features', () => {
    const emptySearch = openMapSearch(createReader([]), createReader([]))

    expect(emptySearch.describeCoordinate(TBILISI, 'en')).toEqual({ street: null, settlement: null })
  })

  it('rejects files of different builds', () => {
    expect(() => openMapSearch(createReader([]), createReader([], 'build-2'))).toThrow(
      expect.objectContaining({ code: 'buildMismatch' }),
    )
  })

  it('rejects a truncated file', () => {
    const bytes = encodeSearchFile('build-1', SEARCH_FEATURES.base).slice(0, -8)

    expect(() => openMapSearch(createMemoryReader(bytes), null)).toThrow(expect.objectContaining({ code: 'truncated' }))
  })
})
