import fc from 'fast-check'
import { listRowPrefixes } from '@/domain/vehicle/frameNumbers/frameTable'
import { FRAME_TABLES } from '@/domain/vehicle/frameNumbers/makes'
import { parseIdentifier } from '@/domain/vehicle/identifier/parseIdentifier'

const vinArbitrary = fc.stringMatching(/^[A-HJ-NPR-Z0-9]{17}$/)
const separatorArbitrary = fc.constantFrom('', ' ', '-', '–', '—', '−', '\u00a0', ' - ')

describe('parseIdentifier with a VIN', () => {
  it.each([
    ['the canonical form', '1HGCM82633A004352'],
    ['lower case', '1hgcm82633a004352'],
    ['spaces and a line break', ' 1HG CM826 3 3A004352\n'],
    ['Cyrillic homoglyphs', '1НGСм826З3А004352'],
    ['full-width characters', '１ＨＧＣＭ82633A004352'],
    ['invisible characters', '\u200e1HGCM826\u200b33A004352'],
    ['a label', 'VIN: 1HGCM82633A004352'],
    ['a Russian label', 'вин-код 1HGCM82633A004352'],
    ['a Georgian label', 'ვინ კოდი: 1HGCM82633A004352'],
    ['the import marker of a barcode', 'I1HGCM82633A004352'],
    ['Code 39 delimiters', '*1HGCM82633A004352*'],
  ])('accepts %s', (_, text) => {
    expect(parseIdentifier(text)).toEqual({ kind: 'vin', vin: '1HGCM82633A004352', hasValidCheckDigit: true })
  })

  it('accepts X as a check digit', () => {
    expect(parseIdentifier('1M8GDM9AXKP042788')).toMatchObject({ hasValidCheckDigit: true })
  })

  it('accepts a wrong check digit and reports it', () => {
    expect(parseIdentifier('1HGCM82643A004352')).toMatchObject({ kind: 'vin', hasValidCheckDigit: false })
  })

  it('suggests digits for I, O and Q', () => {
    expect(parseIdentifier('IHGCM82633AOQ4352')).toEqual({
      kind: 'invalid',
      reason: 'forbiddenLetters',
      characterCount: 17,
      suggestedVin: '1HGCM82633A004352',
    })
  })

  it('suggests a digit for a Cyrillic O', () => {
    expect(parseIdentifier('1HGCM82633AО04352')).toMatchObject({ suggestedVin: '1HGCM82633A004352' })
  })

  it('reads a VIN that is grouped like a frame number', () => {
    expect(parseIdentifier('JTD-KB20U77-7654321')).toMatchObject({ kind: 'vin', vin: 'JTDKB20U777654321' })
  })

  it('returns any VIN whatever its case and separators', () => {
    fc.assert(
      fc.property(vinArbitrary, fc.array(separatorArbitrary, { minLength: 17 }), (vin, separators) => {
        const text = [...vin.toLowerCase()].map((character, index) => character + separators[index]).join('')

        expect(parseIdentifier(text)).toMatchObject({ kind: 'vin', vin })
      }),
    )
  })

  it('accepts exactly one check digit for any VIN', () => {
    fc.assert(
      fc.property(vinArbitrary, (vin) => {
        const variants = [...'0123456789X'].map((digit) => parseIdentifier(vin.slice(0, 8) + digit + vin.slice(9)))

        expect(variants.filter(({ hasValidCheckDigit }) => hasValidCheckDigit)).toHaveLength(1)
      }),
    )
  })
})

describe('parseIdentifier with a frame number', () => {
  it.each([
    ['nhw20 1234567', 'NHW20-1234567'],
    ['NHW20—1234567', 'NHW20-1234567'],
    ['ＮＨＷ２０ー１２３４５６７', 'NHW20-1234567'],
    ['NHW 20 123 4567', 'NHW20-1234567'],
    ['DAA-NHW20-1234567', 'NHW20-1234567'],
    ['DAANHW201234567', 'NHW20-1234567'],
    ['6AA-MXPH10-1234567', 'MXPH10-1234567'],
    ['UA-GD11234567', 'GD1-1234567'],
    ['E-JZX100-1234567', 'JZX100-1234567'],
    ['DBA-NZE141G-1234567', 'NZE141G-1234567'],
    ['АК12-123456', 'AK12-123456'],
    ['AZEO-123456', 'AZE0-123456'],
    ['QG10-123456', 'QG10-123456'],
    ['NHW20-123456', 'NHW20-123456'],
    ['ABC123-1234567', 'ABC123-1234567'],
    ['BPFP-123456', 'BPFP-123456'],
    ['ABC1231234567', 'ABC123-1234567'],
  ])('reads %s as %s', (text, frameNo) => {
    expect(parseIdentifier(text)).toEqual({ kind: 'frameNumber', frameNo })
  })

  it('keeps the typed split of an unknown prefix', () => {
    expect(parseIdentifier('GD19-123456')).toEqual({ kind: 'frameNumber', frameNo: 'GD19-123456' })
  })

  it('prefers the longer prefix when two splits are known', () => {
    expect(parseIdentifier('JC11023456')).toEqual({ kind: 'frameNumber', frameNo: 'JC11-023456' })
  })

  it('splits every known prefix from its serial number without a separator', () => {
    const frameNumbers = FRAME_TABLES.flatMap(({ serialLength, rows }) =>
      rows.flatMap((row) => listRowPrefixes(row).map((prefix) => `${prefix}-${'3123456'.slice(0, serialLength)}`)),
    )

    expect(frameNumbers.filter((frameNo) => parseIdentifier(frameNo.replace('-', '')).frameNo !== frameNo)).toEqual([])
  })
})

describe('parseIdentifier with invalid text', () => {
  it.each([
    [' - ', 'empty', 0],
    ['1HGCM82633A00435', 'length', 16],
    ['1HGCM82633A0043521', 'length', 18],
    ['WDB2110161', 'length', 10],
    ['WDB 2110161', 'length', 10],
    ['WDB906635123', 'length', 12],
    ['NHW20-123', 'length', 8],
    ['1HGCM82633A00435?', 'format', 17],
    ['პრიუსი', 'format', 6],
  ])('rejects "%s" with reason %s', (text, reason, characterCount) => {
    expect(parseIdentifier(text)).toEqual({ kind: 'invalid', reason, characterCount })
  })

  it('returns a result for any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (text) => {
        expect(['vin', 'frameNumber', 'invalid']).toContain(parseIdentifier(text).kind)
      }),
    )
  })
})
