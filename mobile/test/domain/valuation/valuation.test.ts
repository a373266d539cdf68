import { getGarageValue, getValuationKey, getValueChange, mergeValuation } from '@/domain/valuation/valuation'
import { FORESTER, PRIUS, VALUATION } from '../../support/samples'

const NOT_ENOUGH = { ...VALUATION, medianGel: null, listingCount: 0 }

describe('mergeValuation', () => {
  it('keeps the last value when the feed has stalled', () => {
    expect(mergeValuation(VALUATION, { ...NOT_ENOUGH, isDataStale: true })).toMatchObject({
      medianGel: 17_500,
      isDataStale: true,
    })
  })

  it('drops the value when a live feed has too few listings', () => {
    expect(mergeValuation(VALUATION, NOT_ENOUGH).medianGel).toBeNull()
  })
})

describe('getValueChange', () => {
  const toHistory = (valuesByDate) =>
    Object.entries(valuesByDate).map(([computedAt, medianGel]) => ({ computedAt, medianGel }))

  it('compares with the newest value that is at least 30 days old', () => {
    const history = toHistory({
      '2026-10-01': 19_000,
      '2026-12-01': 17_200,
      '2027-01-01': 17_400,
      '2027-01-08': 17_500,
    })

    expect(getValueChange(history)).toEqual({ changeGel: 300, since: '2026-12-01' })
  })

  it('compares with the oldest value in the first month', () => {
    expect(getValueChange(toHistory({ '2027-01-01': 17_900, '2027-01-08': 17_500 }))).toEqual({
      changeGel: -400,
      since: '2027-01-01',
    })
  })

  it('is null for a single valuation', () => {
    expect(getValueChange(toHistory({ '2027-01-08': 17_500 }))).toBeNull()
  })
})

describe('getGarageValue', () => {
  it('counts a vehicle without a value separately', () => {
    const vehicles = [
      { ...PRIUS, id: '1' },
      { ...FORESTER, id: '2' },
    ]

    expect(getGarageValue(vehicles, { [getValuationKey(vehicles[0])]: VALUATION })).toEqual({
      totalGel: 17_500,
      unvaluedCount: 1,
    })
  })
})
