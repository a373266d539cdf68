import fc from 'fast-check'
import { getAuctionFeesUsd } from '@/domain/wallet/auctionFees'
import { parseBudgetGel } from '@/domain/wallet/budget'
import { assumptionsFormSchema, DEFAULT_ASSUMPTIONS, toAssumptionsFormValues } from '@/domain/wallet/importAssumptions'
import { getImportTerms, listAffordableModels, planImport } from '@/domain/wallet/importPlan'
import { getHighestBidUsd, getLandedCost } from '@/domain/wallet/landedCost'

const ASSUMPTIONS = { ...DEFAULT_ASSUMPTIONS, usdRate: 2.5, repairUsd: 1000 }
const CAMRY = { year: 2020, engineCc: 2500, fuel: 'hybrid', typicalBidUsd: 5000, saleCount: 9, localMedianGel: 45_000 }

describe('getAuctionFeesUsd', () => {
  it.each([
    [4999, 985],
    [5000, 1010],
    [14_999, 1270],
    [20_000, 1770],
  ])('for a bid of %d is %d', (bidUsd, expectedUsd) => {
    expect(getAuctionFeesUsd(bidUsd)).toBe(expectedUsd)
  })
})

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

describe('planImport', () => {
  it.each([
    ['2026-09-01', 214_250],
    ['2026-11-01', 1_189_875],
  ])('charges a car bought on %s the customs of its arrival', (today, expectedTetri) => {
    expect(planImport(CAMRY, getImportTerms(40_000, ASSUMPTIONS, today)).customs.totalTetri).toBe(expectedTetri)
  })
})

describe('listAffordableModels', () => {
  const listVariants = (variants, budgetGel) =>
    listAffordableModels(
      [{ make: 'Toyota', model: 'Camry', variants }],
      getImportTerms(budgetGel, ASSUMPTIONS, '2026-09-01'),
    ).flatMap((model) => model.variants)

  it.each([
    [25_793, 1],
    [25_792, 0],
  ])('with %d GEL keeps %d variants that land at 25,792.50', (budgetGel, expectedCount) => {
    expect(listVariants([CAMRY], budgetGel)).toHaveLength(expectedCount)
  })

  it('puts a variant with a typical bid before a newer one without', () => {
    expect(
      listVariants([{ ...CAMRY, year: 2022, typicalBidUsd: null }, CAMRY], 30_000).map(({ year }) => year),
    ).toEqual([2020, 2022])
  })
})

describe('parseBudgetGel', () => {
  it.each([
    ['25 000', 'GEL', 25_000],
    ['10,000', 'USD', 27_000],
    ['25', 'GEL', null],
    ['a lot', 'GEL', null],
  ])('reads "%s" %s as %s', (text, currency, expected) => {
    expect(parseBudgetGel(text, currency, 2.7)).toBe(expected)
  })
})

describe('assumptionsFormSchema', () => {
  it('reads numbers as people type them', () => {
    const values = { ...toAssumptionsFormValues(ASSUMPTIONS), usdRate: '2,5', repairUsd: '1 000', brokerUsd: '' }

    expect(assumptionsFormSchema.parse(values)).toEqual(ASSUMPTIONS)
  })
})
