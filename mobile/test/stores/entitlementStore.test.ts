import { flushPromises, startRuntime } from '../support/startRuntime'

const isSubscribed = ({ entitlement }) => entitlement.getState().isSubscribed

describe('entitlement store', () => {
  it('keeps a subscriber subscribed after an offline restart', async () => {
    const { fakes } = await startRuntime({ isSubscribed: true })
    fakes.connectivity.setOnline(false)
    fakes.billing.getEntitlement.mockRejectedValue(new Error('Store unreachable'))

    const { stores } = await startRuntime({ fakes })

    expect(isSubscribed(stores)).toBe(true)
  })

  it('ends the subscription when the store reports none', async () => {
    const { stores, fakes } = await startRuntime({ isSubscribed: true })

    fakes.billing.setSubscription(null)
    await flushPromises()

    expect(isSubscribed(stores)).toBe(false)
  })

  it('ends an unchecked subscription when its grace period passes', async () => {
    const { stores, fakes } = await startRuntime({ isSubscribed: true })

    fakes.clock.setNow('2028-02-01')

    expect(isSubscribed(stores)).toBe(false)
  })

  it.each(['cancelled', 'pending'])('stays free after a %s purchase', async (result) => {
    const { stores, fakes } = await startRuntime()
    fakes.billing.purchasePlan.mockResolvedValue(result)

    await stores.entitlement.getState().purchasePlan('yearly')

    expect(isSubscribed(stores)).toBe(false)
  })

  it('unlocks a confirmed purchase although the cache cannot be written', async () => {
    const { stores, fakes } = await startRuntime()
    jest.spyOn(fakes.preferenceStorage, 'setItem').mockRejectedValue(new Error('Disk full'))

    await stores.entitlement.getState().purchasePlan('yearly')

    expect(isSubscribed(stores)).toBe(true)
  })

  it.each([
    ['2027-01-08T09:13:00', true],
    ['2027-01-08T09:30:00', false],
  ])('counts a purchase that the store still does not list at %s as %s', async (refreshTime, isExpectedActive) => {
    const { stores, fakes } = await startRuntime()
    fakes.billing.purchasePlan.mockResolvedValue('purchased')
    await stores.entitlement.getState().purchasePlan('yearly')
    fakes.clock.setNow(refreshTime)

    await stores.entitlement.getState().refreshEntitlement()

    expect(isSubscribed(stores)).toBe(isExpectedActive)
  })
})
