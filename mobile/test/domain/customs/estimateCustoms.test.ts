import fc from 'fast-check'
import { doesProductionYearMatter, getJanuaryStep, listEstimatesByYear } from '@/domain/customs/customsAdvice'
import { estimateCustoms } from '@/domain/customs/estimateCustoms'
import { addCalendarDays } from '@/domain/dates/calendarDate'
import { FUELS, STEERING_SIDES } from '@/domain/vehicle/vehicle'

const estimateCar = (changes = {}) =>
  estimateCustoms({
    year: 2022,
    engineCc: 2000,
    fuel: 'petrol',
    steeringSide: 'left',
    importDate: '2027-06-01',
    ...changes,
  })

const anyInput = fc.record({
  year: fc.integer({ min: 1950, max: 2030 }),
  engineCc: fc.integer({ min: 400, max: 9000 }),
  fuel: fc.constantFrom(...FUELS),
  steeringSide: fc.constantFrom(...STEERING_SIDES),
  importDate: fc.nat(5000).map((dayCount) => addCalendarDays('2017-01-01', dayCount)),
})

describe('estimateCustoms', () => {
  it.each([
    ['age 6', { year: 2021 }, 3000],
    ['age 7', { year: 2020 }, 9000],
    ["next year's model", { year: 2028 }, 3000],
    ['a hybrid at age 6', { year: 2021, fuel: 'hybrid' }, 1200],
    ['a hybrid at age 7', { year: 2020, fuel: 'hybrid' }, 9000],
    ['a right-hand-drive hybrid', { fuel: 'hybrid', steeringSide: 'right' }, 9000],
    ['an electric car', { fuel: 'electric' }, 0],
    ['a right-hand-drive electric car', { fuel: 'electric', steeringSide: 'right' }, 3000],
    ['the same under the 2017 table', { fuel: 'electric', steeringSide: 'right', importDate: '2026-01-15' }, 2400],
    ['age 8 on the last day of the 2017 table', { year: 2018, importDate: '2026-04-01' }, 1600],
    ['age 8 on the first day of the 2026 table', { year: 2018, importDate: '2026-04-02' }, 9000],
    ['age 20 under the 2017 table', { year: 2005, importDate: '2025-01-01' }, 4800],
  ])('charges the excise for %s', (_title, changes, expectedGel) => {
    expect(estimateCar(changes).exciseTetri).toBe(expectedGel * 100)
  })

  it.each([
    ['a new car as one year old', { year: 2027 }, 10_500],
    ['age 5, rounded to tetri', { engineCc: 1798 }, 11_238],
    ['an electric car', { fuel: 'electric' }, 0],
  ])('charges the duty for %s', (_title, changes, expectedTetri) => {
    expect(estimateCar(changes).dutyTetri).toBe(expectedTetri)
  })

  it('sums the parts to the total', () => {
    fc.assert(
      fc.property(anyInput, (input) => {
        const { exciseTetri, dutyTetri, feesTetri, totalTetri } = estimateCustoms(input)

        expect(exciseTetri + dutyTetri + feesTetri).toBe(totalTetri)
      }),
    )
  })

  it('returns whole tetri', () => {
    fc.assert(fc.property(anyInput, (input) => void expect(estimateCustoms(input).totalTetri % 1).toBe(0)))
  })

  it('refuses a date before the first table', () => {
    expect(() => estimateCar({ importDate: '2016-12-31' })).toThrow('importDate 2016-12-31')
  })
})

describe('getJanuaryStep', () => {
  it('reports the actual change in December', () => {
    expect(getJanuaryStep(estimateCar({ importDate: '2026-12-20' }), '2026-12-20')).toMatchObject({
      changeTetri: 500,
      isRateIncrease: false,
    })
  })

  it('does not report a small change in June', () => {
    expect(getJanuaryStep(estimateCar(), '2027-06-01')).toBeNull()
  })

  it('reports in June that the car turns 7', () => {
    expect(getJanuaryStep(estimateCar({ year: 2021 }), '2027-06-01')).toEqual({
      date: '2028-01-01',
      age: 7,
      changeTetri: 600_500,
      isRateIncrease: true,
    })
  })

  it("does not count a change of the law in April as January's step", () => {
    expect(getJanuaryStep(estimateCar({ year: 2018, importDate: '2026-03-01' }), '2026-03-01')).toBeNull()
  })

  it('reports nothing for an electric car', () => {
    expect(getJanuaryStep(estimateCar({ fuel: 'electric', importDate: '2026-12-20' }), '2026-12-20')).toBeNull()
  })

  it('reports nothing in December for an import that is already after the step', () => {
    expect(getJanuaryStep(estimateCar({ importDate: '2027-01-10' }), '2026-12-20')).toBeNull()
  })
})

describe('doesProductionYearMatter', () => {
  it('is true only for the model year at the age limit', () => {
    expect([2020, 2021, 2022].filter((year) => doesProductionYearMatter(estimateCar({ year })))).toEqual([2021])
  })
})

describe('listEstimatesByYear', () => {
  it("always includes the car's own estimate", () => {
    fc.assert(
      fc.property(
        anyInput.map(estimateCustoms),
        (estimate) => void expect(listEstimatesByYear(estimate)).toContainEqual(estimate),
      ),
    )
  })
})
