import fc from 'fast-check'
import { getPriceAxis } from '@/domain/valuation/priceAxis'

describe('getPriceAxis', () => {
  it('maps every price to a position from 0 to 1', () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: 1, max: 500_000 }), { minLength: 3 }), (prices) => {
        prices.sort((left, right) => left - right)
        const positions = prices.map(getPriceAxis(prices, prices[1], prices.at(-2)))

        expect(positions.filter((position) => !(position >= 0 && position <= 1))).toEqual([])
      }),
    )
  })

  it('keeps the quartiles apart despite an outlier', () => {
    expect(getPriceAxis([10_000, 11_000, 12_000, 900_000], 11_000, 12_000)(12_000)).toBe(0.5)
  })

  it('spreads the prices when the quartiles are equal', () => {
    const pricesGel = [9000, 10_000, 13_000]

    expect(pricesGel.map(getPriceAxis(pricesGel, 10_000, 10_000))).toEqual([0, 0.25, 1])
  })
})
