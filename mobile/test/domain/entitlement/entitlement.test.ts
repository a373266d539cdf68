import {
  applySubscription,
  FREE_ENTITLEMENT,
  getYearlySavingPercent,
  isSubscriptionActive,
} from '@/domain/entitlement/entitlement'

const CHECKED_AT = new Date('2027-01-08T00:00:00Z')
const MONTHLY = applySubscription(FREE_ENTITLEMENT, { plan: 'monthly', expiresAt: '2027-02-01T00:00:00Z' }, CHECKED_AT)

describe('isSubscriptionActive', () => {
  it.each([
    ['within the paid period', '2027-01-31', true],
    ['within the grace period', '2027-02-05', true],
    ['after the grace period', '2027-02-06', false],
  ])('%s (%s) is %s', (_title, date, expected) => {
    expect(isSubscriptionActive(MONTHLY, new Date(date))).toBe(expected)
  })

  it.each([
    ['2027-02-12', true],
    ['2027-02-13', false],
  ])('counts one period from the last check when the store gives no expiry: %s is %s', (date, expected) => {
    expect(isSubscriptionActive({ ...MONTHLY, expiresAt: null }, new Date(date))).toBe(expected)
  })

  it('gives no grace once the store reports no subscription', () => {
    expect(isSubscriptionActive(applySubscription(MONTHLY, null, CHECKED_AT), CHECKED_AT)).toBe(false)
  })
})

describe('applySubscription', () => {
  it('keeps usedFreeDrive', () => {
    expect(applySubscription({ ...MONTHLY, usedFreeDrive: true }, null, CHECKED_AT).usedFreeDrive).toBe(true)
  })
})

describe('getYearlySavingPercent', () => {
  it.each([
    [59.99, 9.99, 50],
    [130, 10, 0],
    [60, 0, 0],
  ])('for %d a year against %d a month is %d', (yearlyPrice, monthlyPrice, expected) => {
    expect(getYearlySavingPercent(yearlyPrice, monthlyPrice)).toBe(expected)
  })
})
