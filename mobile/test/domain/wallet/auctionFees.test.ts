import { getAuctionFeesUsd } from '@/domain/wallet/auctionFees'

describe('getAuctionFeesUsd', () => {
  it.each([
    [4999, 985],
    [5000, 1010],
    [14_999, 1270],
    [20_000, 1770],
  ])('for a bid of %d is %d', (bidUsd, expectedUsd) => {
    expect(getAuctionFeesUsd(bidUsd)).toBe(expectedUsd)
  })

  it('never falls as the bid rises, which the search for the highest bid relies on', () => {
    const bidsUsd = Array.from({ length: 16_000 }, (_, bidUsd) => bidUsd)

    expect(bidsUsd.filter((bidUsd) => getAuctionFeesUsd(bidUsd + 1) < getAuctionFeesUsd(bidUsd))).toEqual([])
  })
})
