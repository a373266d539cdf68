import { assumptionsFormSchema, DEFAULT_ASSUMPTIONS, toAssumptionsFormValues } from '@/domain/wallet/importAssumptions'

const ASSUMPTIONS = { ...DEFAULT_ASSUMPTIONS, usdRate: 2.5, repairUsd: 1000 }

describe('assumptionsFormSchema', () => {
  it('reads numbers as people type them', () => {
    const values = { ...toAssumptionsFormValues(ASSUMPTIONS), usdRate: '2,5', repairUsd: '1 000', brokerUsd: '' }

    expect(assumptionsFormSchema.parse(values)).toEqual(ASSUMPTIONS)
  })
})
