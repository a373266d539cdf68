import fc from 'fast-check'
import { listAxisTicks, selectIndexRange, summarizeIndex } from '@/domain/priceIndex/priceIndex'

const POINTS = Array.from({ length: 21 }, (_, index) => ({ month: String(index), value: 72 + index }))

describe('price index', () => {
  it('compares one year with the same month a year earlier', () => {
    expect(summarizeIndex(selectIndexRange(POINTS, 'oneYear')).changePercent).toBeCloseTo(15)
  })

  it('keeps every point for the whole range', () => {
    expect(selectIndexRange(POINTS, 'all')).toEqual(POINTS)
  })

  it('finds the months of the lowest and highest value', () => {
    const points = [90, 103, 75, 95].map((value, index) => ({ month: `2011-0${index + 1}`, value }))

    expect(summarizeIndex(points)).toMatchObject({ lowest: { month: '2011-03' }, highest: { month: '2011-02' } })
  })

  it('encloses any values between its axis ticks', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 500 }), fc.nat(500), (minValue, span) => {
        const ticks = listAxisTicks(minValue, minValue + span)

        expect(ticks[0]).toBeLessThanOrEqual(minValue)
        expect(ticks.at(-1)).toBeGreaterThanOrEqual(minValue + span)
      }),
    )
  })
})
