import fc from 'fast-check'
import { DEFAULT_ASSUMPTIONS } from '@/domain/wallet/importAssumptions'
import { getHighestBidUsd, getLandedCost } from '@/domain/wallet/landedCost'

const ASSUMPTIONS = { ...DEFAULT_ASSUMPTIONS, usdRate: 2.5, repairUsd: 1000 }

describe('getLandedCost', () => {
  it('converts the dollar items and adds customs', () => {
    expect(getLandedCost(5000, 214_250, ASSUMPTIONS).totalTetri).toBe(2_579_250)
  })
})

describe('getHighestBidUsd', () => {
  const anyCase = fc
    .record({
      budgetGel: fc.integer({ min: 1000, max: 500_000 }),
      customsTetri: fc.nat(3_000_000),
      usdRate: fc.double({ min: 1, max: 10, noNaN: true }),
    })
    .map(({ budgetGel, customsTetri, usdRate }) => ({
      budgetTetri: budgetGel * 100,
      bidUsd: getHighestBidUsd(budgetGel, customsTetri, { ...ASSUMPTIONS, usdRate }),
      getCostTetri: (bidUsd) => getLandedCost(bidUsd, customsTetri, { ...ASSUMPTIONS, usdRate }).totalTetri,
    }))

  it('never exceeds the budget', () => {
    fc.assert(
      fc.property(
        anyCase.filter(({ bidUsd }) => bidUsd > 0),
        ({ budgetTetri, bidUsd, getCostTetri }) => void expect(getCostTetri(bidUsd)).toBeLessThanOrEqual(budgetTetri),
      ),
    )
  })

  it('exceeds the budget with one more dollar', () => {
    fc.assert(
      fc.property(
        anyCase,
        ({ budgetTetri, bidUsd, getCostTetri }) => void expect(getCostTetri(bidUsd + 1)).toBeGreaterThan(budgetTetri),
      ),
    )
  })
})
