import NetInfo from '@react-native-community/netinfo'
import * as iap from 'expo-iap'
import { createStoreBilling } from '@/adapters/billing/createStoreBilling'
import { mockStore } from './storeMock'

jest.mock('expo-iap')
jest.mock('@react-native-community/netinfo', () => ({ fetch: jest.fn() }))

const YEARLY = { productId: 'carvalue.yearly', isActive: true }
const EXPIRED = { ...YEARLY, isActive: false, expirationDateIOS: Date.parse('2020-01-01') }

describe('getEntitlement', () => {
  it('returns the plan and its expiry on iOS', async () => {
    mockStore('ios')
    iap.getActiveSubscriptions.mockResolvedValue([{ ...YEARLY, expirationDateIOS: Date.parse('2099-03-01') }])

    expect(await createStoreBilling().getEntitlement()).toEqual({
      plan: 'yearly',
      expiresAt: '2099-03-01T00:00:00.000Z',
    })
  })

  it('returns the plan without an expiry on Android', async () => {
    mockStore('android')
    iap.getActiveSubscriptions.mockResolvedValue([YEARLY])

    expect(await createStoreBilling().getEntitlement()).toEqual({ plan: 'yearly', expiresAt: null })
  })

  it('returns null for an expired subscription', async () => {
    mockStore('ios')
    iap.getActiveSubscriptions.mockResolvedValue([EXPIRED])

    expect(await createStoreBilling().getEntitlement()).toBeNull()
  })

  it('extends an expired subscription to the end of its billing grace period', async () => {
    mockStore('ios')
    const renewalInfoIOS = { gracePeriodExpirationDate: Date.parse('2099-03-17') }
    iap.getActiveSubscriptions.mockResolvedValue([{ ...EXPIRED, renewalInfoIOS }])

    expect(await createStoreBilling().getEntitlement()).toEqual({
      plan: 'yearly',
      expiresAt: '2099-03-17T00:00:00.000Z',
    })
  })

  it('returns a subscription from the store cache while offline', async () => {
    mockStore('android')
    NetInfo.fetch.mockResolvedValue({ isConnected: false })
    iap.getActiveSubscriptions.mockResolvedValue([YEARLY])

    expect(await createStoreBilling().getEntitlement()).toMatchObject({ plan: 'yearly' })
  })

  it.each([
    ['ios', { isConnected: false }],
    ['android', { isConnected: true, isInternetReachable: false }],
  ])('rejects for an empty store cache when the network state on %s is %j', async (platform, networkState) => {
    mockStore(platform)
    NetInfo.fetch.mockResolvedValue(networkState)

    await expect(createStoreBilling().getEntitlement()).rejects.toThrow('the device is offline')
  })

  it('rejects when the store is unavailable', async () => {
    mockStore('ios')
    iap.initConnection.mockResolvedValue(false)

    await expect(createStoreBilling().getEntitlement()).rejects.toThrow('the store is unavailable')
  })
})

describe('restorePurchases', () => {
  it('returns the subscription that the store synchronises', async () => {
    mockStore('ios')
    iap.restorePurchases.mockImplementation(async () => iap.getActiveSubscriptions.mockResolvedValue([YEARLY]))

    expect(await createStoreBilling().restorePurchases()).toMatchObject({ plan: 'yearly' })
  })

  it('returns null when the account has no subscription', async () => {
    mockStore('android')

    expect(await createStoreBilling().restorePurchases()).toBeNull()
  })
})

describe('openSubscriptionManagement', () => {
  it('opens the subscription page of the store', async () => {
    mockStore('android')

    await createStoreBilling().openSubscriptionManagement()

    expect(iap.deepLinkToSubscriptions).toHaveBeenCalledTimes(1)
  })
})
