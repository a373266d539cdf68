import fc from 'fast-check'
import { loadTroubleCodeCatalog } from '@/adapters/troubleCodes/loadTroubleCodeCatalog'
import { LANGUAGES } from '@/domain/settings/settings'
import { MECHANICS, URGENCIES } from '@/domain/troubleCodes/troubleCode'
import { listForeignTexts } from './scripts'

const { codes, describeCode } = loadTroubleCodeCatalog()
const troubleCodes = codes.map(describeCode)

const listCodes = (predicate) => troubleCodes.filter(predicate).map(({ code }) => code)
const getMeaning = (code, language) => describeCode(code).meaning[language].replace(/\u00A0/g, ' ')

/** The only codes that have the designation of another code. */
const SYNONYMOUS_CODES = [
  ['B0239', 'B0860'],
  ['B0240', 'B0800'],
  ['B0260', 'B0970'],
  ['C0136', 'C0205'],
  ['C0185', 'C0499'],
  ['C0186', 'C0498'],
  ['C0196', 'C0496'],
  ['C0230', 'C0277'],
  ['C0440', 'C0455'],
]

describe('the catalogue', () => {
  it('has 9,533 standard codes', () => {
    expect(new Set(listCodes(({ kind }) => kind === 'standard')).size).toBe(9533)
  })

  it('gives every code at least two causes, a mechanic and an urgency', () => {
    const incompleteCodes = listCodes(
      ({ causes, mechanic, urgency }) =>
        causes.length < 2 || !MECHANICS.includes(mechanic) || !URGENCIES.includes(urgency),
    )

    expect(incompleteCodes).toEqual([])
  })

  it.each(LANGUAGES)('has every text of every code in the script of %s', (language) => {
    const texts = troubleCodes.flatMap(({ title, meaning, explanation, advice, causes }) =>
      [title, meaning, explanation, ...causes].concat(advice ?? []),
    )

    expect(listForeignTexts(texts, language)).toEqual([])
  })

  it.each(LANGUAGES)('gives different designations different meanings in %s', (language) => {
    const codesByMeaning = new Map()
    for (const { code, meaning } of troubleCodes) {
      codesByMeaning.set(meaning[language], [...(codesByMeaning.get(meaning[language]) ?? []), code])
    }

    expect([...codesByMeaning.values()].filter((group) => group.length > 1)).toEqual(SYNONYMOUS_CODES)
  })

  it('has advice for at least 200 common codes', () => {
    expect(listCodes(({ advice }) => advice).length).toBeGreaterThanOrEqual(200)
  })

  it('marks the 284 meanings that may vary by make', () => {
    expect(listCodes(({ isMeaningConfirmed }) => !isMeaningConfirmed)).toHaveLength(284)
  })

  it('marks exactly the codes whose meaning is a misfire', () => {
    expect(listCodes(({ isMisfire }) => isMisfire)).toEqual(listCodes(({ meaning }) => /misfire/i.test(meaning.en)))
  })

  it('makes every misfire and every reason to stop urgent', () => {
    expect(listCodes(({ isMisfire, stopReason, urgency }) => (isMisfire || stopReason) && urgency !== 'high')).toEqual(
      [],
    )
  })
})

describe('describeCode', () => {
  it.each([
    ['en', 'Oxygen sensor (bank 2, sensor 2): low voltage in the circuit'],
    ['ka', 'ჟანგბადის სენსორი (ბანკი 2, სენსორი 2): დაბალი ძაბვა წრედში'],
    ['ru', 'Датчик кислорода (банк 2, датчик 2): низкое напряжение в цепи'],
  ])('composes a meaning in %s', (language, expected) => {
    expect(getMeaning('P0157', language)).toBe(expected)
  })

  it('names the cylinder in the title of a misfire', () => {
    expect(describeCode('P0303').title.en).toBe('Misfire (cylinder\u00A03)')
  })

  it.each([
    ['P0420', 'medium', 'exhaust'],
    ['P0456', 'low', 'fuel'],
    ['P0016', 'high', 'engine'],
    ['P0700', 'medium', 'transmission'],
    ['P0A80', 'high', 'hybrid'],
    ['P0620', 'high', 'electrical'],
    ['P0A76', 'high', 'hybrid'],
    ['P0D7B', 'medium', 'hybrid'],
    ['P0650', 'low', 'electrical'],
    ['U0101', 'high', 'electrical'],
    ['U0151', 'medium', 'airbags'],
  ])('rates %s as %s, for the %s mechanic', (code, urgency, mechanic) => {
    expect(describeCode(code)).toMatchObject({ urgency, mechanic })
  })

  it.each([
    ['P0217', 'overheating'],
    ['P0298', 'overheating'],
    ['P0522', 'oilPressure'],
    ['P0524', 'oilPressure'],
    ['P0093', 'fuelLeak'],
    ['P0A7E', 'batteryOverheating'],
    ['P0128', null],
  ])('gives %s the stop reason %s', (code, expected) => {
    expect(describeCode(code).stopReason).toBe(expected)
  })

  it.each([
    ['P0171', 'Air leak at an intake hose or gasket'],
    ['P0172', 'Leaking injector'],
    ['P0182', 'Wire shorted to the body'],
    ['P0E5F', 'Dirty, wet or burnt charge port'],
    ['U352E', 'Service plug or a high-voltage cover is not fully seated'],
    ['B0228', 'Failed bulb or indicator'],
  ])('lists the likeliest cause of %s first', (code, expected) => {
    expect(describeCode(code).causes[0].en).toBe(expected)
  })

  it.each([
    ['P1349', 'powertrain'],
    ['P3190', 'powertrain'],
    ['C1201', 'chassis'],
    ['B2799', 'body'],
    ['U1000', 'network'],
  ])('identifies %s as a manufacturer code of the %s, without causes', (code, system) => {
    expect(describeCode(code)).toMatchObject({ kind: 'manufacturer', system, causes: [] })
  })

  it('identifies an unassigned code of a standard range as unknown', () => {
    expect(describeCode('U0FFE').kind).toBe('unknown')
  })

  it('never says that a code of unknown meaning can wait', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[PCBU][0-3][0-9A-F]{3}$/), (code) => {
        const { kind, urgency } = describeCode(code)
        expect(kind === 'standard' || urgency === 'medium').toBe(true)
      }),
    )
  })
})
