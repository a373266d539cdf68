import { estimateCustoms } from '@/domain/customs/estimateCustoms'
import { startRuntime } from '../support/startRuntime'

const INPUT = { year: 2015, engineCc: 2000, fuel: 'petrol', steeringSide: 'left', importDate: '2027-01-08' }

describe('customs store', () => {
  it.each([
    [2015, [2015]],
    [2016, [2016, 2015]],
  ])('after a second estimate for %i holds the years %j', async (year, expectedYears) => {
    const { customs } = (await startRuntime()).stores
    await customs.getState().saveEstimate(estimateCustoms(INPUT), null)

    await customs.getState().saveEstimate(estimateCustoms({ ...INPUT, year }), null)

    expect(customs.getState().estimates.map((estimate) => estimate.year)).toEqual(expectedYears)
  })
})
