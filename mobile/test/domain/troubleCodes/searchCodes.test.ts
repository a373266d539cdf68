import fc from 'fast-check'
import { loadTroubleCodeCatalog } from '@/adapters/troubleCodes/loadTroubleCodeCatalog'
import { LANGUAGES } from '@/domain/settings/settings'

const { codes, describeCode, searchCodes } = loadTroubleCodeCatalog()
const anyCode = fc.nat(codes.length - 1).map((index) => codes[index])
const anyLanguage = fc.constantFrom(...LANGUAGES)

describe('searchCodes with a code', () => {
  it.each(['p0420', 'P 0420', 'PO420', 'P-0420', 'P0420-00', 'P420', 'Р0420', 'ро420', 'პ0420', 'ошибка P0420'])(
    'reads "%s" as P0420',
    (query) => {
      expect(searchCodes(query)).toEqual(['P0420'])
    },
  )

  it.each(['0420', '420', 'O420', 'ошибка 0420', 'კოდი 420'])('lists the powertrain code first for "%s"', (query) => {
    expect(searchCodes(query)).toEqual(['P0420', 'C0420', 'B0420', 'U0420'])
  })

  it.each(['p0a80', 'POA8O', 'Р0А80', '0a80'])('reads the hex digits of "%s"', (query) => {
    expect(searchCodes(query)).toEqual(['P0A80'])
  })

  it('lists the codes with a prefix in order', () => {
    expect(searchCodes('p030').slice(0, 3)).toEqual(['P0300', 'P0301', 'P0302'])
  })

  it('lists a whole system for its letter', () => {
    expect(searchCodes('b')).toHaveLength(323)
  })

  it('finds each code of a pasted list', () => {
    expect(searchCodes('P0171, P0300')).toEqual(['P0171', 'P0300'])
  })

  it.each(['P1349', '1349'])('returns the manufacturer code for "%s"', (query) => {
    expect(searchCodes(query)).toEqual(['P1349'])
  })

  it('finds a code by each of its prefixes', () => {
    fc.assert(
      fc.property(anyCode, fc.integer({ min: 1, max: 5 }), (code, length) => {
        expect(searchCodes(code.slice(0, length))).toContain(code)
      }),
    )
  })
})

describe('searchCodes with words', () => {
  it.each([
    ['catalytic converter', 'P0420'],
    ['cylinder 3 misfire', 'P0303'],
    ['gas cap', 'P0457'],
    ['ошибка катализатора', 'P0420'],
    ['бедная смесь', 'P0171'],
    ['троит', 'P0300'],
    ['ДМРВ', 'P0101'],
    ['ВВБ', 'P0A80'],
    ['კატალიზატორის', 'P0420'],
    ['თერმოსტ', 'P0128'],
    ['ბაბინა', 'P0351'],
    ['babina', 'P0351'],
  ])('ranks the likeliest code first for "%s"', (query, expected) => {
    expect(searchCodes(query)[0]).toBe(expected)
  })

  it.each([
    ['o2', 'P0130'],
    ['a/c', 'P0645'],
    ['сажевого фильтра', 'P242F'],
    ['EGR სარქვლის', 'P0403'],
  ])('finds by "%s" the code %s', (query, expected) => {
    expect(searchCodes(query)).toContain(expected)
  })

  it('matches a number only as a whole word', () => {
    expect(searchCodes('misfire cylinder 1')).not.toContain('P0310')
  })

  it('ignores a word that matches nothing', () => {
    expect(searchCodes('thermostat xyzzy')).toEqual(searchCodes('thermostat'))
  })

  it.each(['', '???', 'xyzzy'])('finds nothing for "%s"', (query) => {
    expect(searchCodes(query)).toEqual([])
  })

  it('finds a code by its meaning in any language', () => {
    fc.assert(
      fc.property(anyCode, anyLanguage, (code, language) => {
        expect(searchCodes(describeCode(code).meaning[language])).toContain(code)
      }),
    )
  })

  it('does not depend on the previous query', () => {
    const expected = searchCodes('fuel pressure low')
    searchCodes('oil pressure low')

    expect(searchCodes('fuel pressure low')).toEqual(expected)
  })

  it('returns distinct, well-formed codes for any text', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[pcbuoр0-9af -]{0,8}$/)), (query) => {
        const results = searchCodes(query)
        expect([...new Set(results)].filter((code) => /^[PCBU][0-3][0-9A-F]{3}$/.test(code))).toHaveLength(
          results.length,
        )
      }),
    )
  })
})
