import fc from 'fast-check'

import {
  buildHistogram,
  getMedian,
  getQuantile,
  type PriceDistribution,
  samplePrices,
} from '@/domain/priceDistribution'

const sortAscending = (prices: number[]) => prices.toSorted((left, right) => left - right)

const toDistribution = (prices: number[]): PriceDistribution =>
  sortAscending([...new Set(prices)]).map((price) => [price, prices.filter((other) => other === price).length])

const pricesArbitrary = fc.array(
  fc.integer({ min: 10, max: 60 }).map((step) => step * 270),
  { minLength: 3, maxLength: 80, size: 'max' },
)

describe('getMedian', () => {
  it('returns null for two listings', () => {
    expect(getMedian(toDistribution([10_000, 12_000]))).toBeNull()
  })

  it('returns the middle of the sorted prices', () => {
    fc.assert(
      fc.property(pricesArbitrary, (prices) => {
        const sorted = sortAscending(prices)
        const middle = (sorted.length - 1) / 2

        expect(getMedian(toDistribution(prices))).toBe((sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2)
      }),
    )
  })
})

describe('getQuantile', () => {
  it('interpolates between ranks', () => {
    expect(getQuantile(toDistribution([10_000, 14_000, 15_000, 30_000]), 0.25)).toBe(13_000)
  })
})

describe('samplePrices', () => {
  it.each([[[]], [[5000]], [[5000, 5000, 7000]]])('returns all of %j', (prices) => {
    expect(samplePrices(toDistribution(prices))).toEqual(prices)
  })

  it('returns every second price of 47', () => {
    const prices = Array.from({ length: 47 }, (_, index) => 2000 + index)

    expect(samplePrices(toDistribution(prices))).toEqual(prices.filter((price) => price % 2 === 0))
  })
})

describe('buildHistogram', () => {
  it('folds an outlier into the last bin', () => {
    expect(buildHistogram(toDistribution([10_000, 11_000, 12_000, 13_000, 900_000]))).toEqual({
      fromGel: 10_000,
      toGel: 16_600,
      counts: [1, 1, 0, 1, 0, 1, 0, 0, 0, 0, 1],
    })
  })

  it('has a positive range when all prices are equal', () => {
    expect(buildHistogram([[5000, 3]])).toMatchObject({ fromGel: 5000, toGel: 6100 })
  })

  it('counts every listing once', () => {
    fc.assert(
      fc.property(pricesArbitrary, (prices) => {
        expect(buildHistogram(toDistribution(prices))?.counts.reduce((total, count) => total + count)).toBe(
          prices.length,
        )
      }),
    )
  })
})
