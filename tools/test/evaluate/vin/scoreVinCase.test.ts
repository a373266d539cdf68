import { scoreVinCase } from '../../../evaluate/vin/scoreVinCase'

const vinCase = { identifier: 'GD1-1234567', make: 'HONDA', model: 'FIT', year: '', engineCc: '1300', fuel: 'petrol' }
const fit = { make: 'Honda', model: 'Fit' }

describe('scoreVinCase', () => {
  it.each([
    ['make and model alone', fit, 'match'],
    ['a field whose expected cell is empty', { ...fit, year: 2005 }, 'match'],
    ['an engine within 100 cc', { ...fit, engineCc: 1400 }, 'match'],
    ['an engine beyond 100 cc', { ...fit, engineCc: 1401 }, 'mismatch'],
    ['another fuel', { ...fit, fuel: 'hybrid' }, 'mismatch'],
    ['another make without a model', { make: 'Subaru' }, 'mismatch'],
    ['the make without a model', { make: 'Honda' }, 'unanswered'],
    ['no field', {}, 'unanswered'],
  ])('scores %s', (_, decoded, expected) => {
    expect(scoreVinCase(vinCase, decoded).outcome).toBe(expected)
  })

  it("accepts vPIC's own names in a case", () => {
    const scionCase = { ...vinCase, make: 'Toyota', model: 'Scion tC' }

    expect(scoreVinCase(scionCase, { make: 'Scion', model: 'tC' }).outcome).toBe('match')
  })
})
