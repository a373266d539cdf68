import { findExcessOdometerMiles, getTitleKind, hasOdometerDecrease } from '@/domain/auction/auctionHistory'
import { PRIUS } from '../../support/samples'

const toRecords = (...readings) => readings.map((odometerMiles) => ({ odometerMiles }))

describe('getTitleKind', () => {
  it.each([
    ['CA - CLEAN TITLE', 'clean'],
    ['CLEAR - FLOOD', undefined],
    ['REBUILT SALVAGE', 'rebuilt'],
    ['SALVAGE REBUILDABLE', 'salvage'],
    ['SALVAGE - NOT REBUILDABLE', 'destroyed'],
    ['UNREBUILDABLE', 'destroyed'],
    ['SALVAGE NON-REPAIRABLE', 'destroyed'],
  ])('reads "%s" as %s', (title, expectedKind) => {
    expect(getTitleKind(title)).toBe(expectedKind)
  })
})

describe('findExcessOdometerMiles', () => {
  it.each([
    [100_000, null],
    [101_000, 101_000],
  ])('compares %d miles with 162,000 km', (odometerMiles, expected) => {
    expect(findExcessOdometerMiles(toRecords(null, odometerMiles), PRIUS)).toBe(expected)
  })

  it('is null when the mileage is unknown', () => {
    expect(findExcessOdometerMiles(toRecords(101_000), { ...PRIUS, mileage: null })).toBeNull()
  })
})

describe('hasOdometerDecrease', () => {
  it.each([
    [[60_000, null, 90_000], true],
    [[90_000, null, 60_000], false],
  ])('for %j, newest first, is %s', (readings, expected) => {
    expect(hasOdometerDecrease(toRecords(...readings))).toBe(expected)
  })
})
