import { marketFilterFormSchema, toFilterFormValues } from '@/domain/market/marketFilterForm'
import { getMedianDifferencePercent, getValuationFilters } from '@/domain/market/marketFilters'
import { PRIUS, VALUATION } from '../../support/samples'

const parseForm = (changes) => marketFilterFormSchema.safeParse({ ...toFilterFormValues({}), ...changes })

describe('marketFilterFormSchema', () => {
  it('returns the filters of a valuation unchanged', () => {
    const filters = getValuationFilters(PRIUS, VALUATION)

    expect(parseForm(toFilterFormValues(filters)).data).toEqual(filters)
  })

  it('orders a reversed range', () => {
    expect(parseForm({ priceFrom: '20 000', priceTo: '10,000' }).data).toEqual({ priceFrom: 10_000, priceTo: 20_000 })
  })

  it('rejects a price that is not a number', () => {
    expect(parseForm({ priceTo: 'cheap' }).success).toBe(false)
  })
})

describe('getValuationFilters', () => {
  it('selects only electric listings for the valuation of an electric vehicle', () => {
    const valuation = { ...VALUATION, filters: { ...VALUATION.filters, fuel: 'electric' } }

    expect(getValuationFilters(PRIUS, valuation).fuel).toBe('electric')
  })
})

describe('getMedianDifferencePercent', () => {
  it.each([
    [15_900, -9],
    [17_000, null],
    [20_500, 17],
  ])('for %d against 17,500 is %s', (priceGel, expected) => {
    expect(getMedianDifferencePercent(priceGel, 17_500)).toBe(expected)
  })
})
