import { parseBudgetGel } from '@/domain/wallet/budget'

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
