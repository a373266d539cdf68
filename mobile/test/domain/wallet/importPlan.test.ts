import { DEFAULT_ASSUMPTIONS } from '@/domain/wallet/importAssumptions'
import { getImportTerms, listAffordableModels, planImport } from '@/domain/wallet/importPlan'

const ASSUMPTIONS = { ...DEFAULT_ASSUMPTIONS, usdRate: 2.5, repairUsd: 1000 }
const CAMRY = { year: 2020, engineCc: 2500, fuel: 'hybrid', typicalBidUsd: 5000, saleCount: 9, localMedianGel: 45_000 }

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
