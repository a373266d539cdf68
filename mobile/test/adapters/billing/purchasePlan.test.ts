import * as iap from 'expo-iap'
import { createStoreBilling } from '@/adapters/billing/createStoreBilling'
import { ANDROID_BASE_OFFER, mockStore, PURCHASE } from './storeMock'

jest.mock('expo-iap')
jest.mock('@react-native-community/netinfo', () => ({ fetch: jest.fn() }))

const purchaseYearlyPlan = () => createStoreBilling().purchasePlan('yearly')
const getSentRequest = () => iap.requestPurchase.mock.calls[0][0].request

describe('purchasePlan on iOS', () => {
  beforeEach(() => {
    mockStore('ios')
  })

  it('requests the product of the plan', async () => {
    await createStoreBilling().purchasePlan('monthly')

    expect(iap.requestPurchase).toHaveBeenCalledWith({ type: 'subs', request: { apple: { sku: 'carvalue.monthly' } } })
  })

  it('returns purchased for a completed purchase', async () => {
    expect(await purchaseYearlyPlan()).toBe('purchased')
  })

  it.each([
    ['cancelled', 'user-cancelled'],
    ['pending', 'deferred-payment'],
  ])('returns %s for error code %s', async (expected, code) => {
    iap.requestPurchase.mockRejectedValue({ code })

    expect(await purchaseYearlyPlan()).toBe(expected)
  })

  it('rejects when the store refuses', async () => {
    iap.requestPurchase.mockRejectedValue({ code: 'purchase-error' })

    await expect(purchaseYearlyPlan()).rejects.toEqual({ code: 'purchase-error' })
  })
})

describe('purchasePlan on Android', () => {
  const mockFailedPurchase = (emitError) =>
    iap.requestPurchase.mockImplementation(async () => {
      emitError()
      return []
    })

  it('selects the trial offer', async () => {
    mockStore('android')

    await purchaseYearlyPlan()

    expect(getSentRequest().google).toEqual({
      skus: ['carvalue.yearly'],
      subscriptionOffers: [{ sku: 'carvalue.yearly', offerToken: 'trial-token' }],
    })
  })

  it('selects the base plan when there is no trial', async () => {
    mockStore('android', [ANDROID_BASE_OFFER])

    await purchaseYearlyPlan()

    expect(getSentRequest().google.subscriptionOffers).toEqual([{ sku: 'carvalue.yearly', offerToken: 'base-token' }])
  })

  it('replaces an active subscription to the other plan', async () => {
    mockStore('android')
    iap.getActiveSubscriptions.mockResolvedValue([{ productId: 'carvalue.monthly', purchaseToken: 'monthly-token' }])

    await purchaseYearlyPlan()

    expect(getSentRequest().google).toMatchObject({
      purchaseToken: 'monthly-token',
      subscriptionProductReplacementParams: { oldProductId: 'carvalue.monthly' },
    })
  })

  it.each(['purchased', 'pending'])('returns %s for a purchase in that state', async (purchaseState) => {
    mockStore('android')
    iap.requestPurchase.mockResolvedValue([{ ...PURCHASE, purchaseState }])

    expect(await purchaseYearlyPlan()).toBe(purchaseState)
  })

  it('returns cancelled when the error event precedes the empty result', async () => {
    const { errorEvent } = mockStore('android')
    mockFailedPurchase(() => errorEvent.emit({ code: 'user-cancelled' }))

    expect(await purchaseYearlyPlan()).toBe('cancelled')
  })

  it('returns cancelled when the error event follows the empty result', async () => {
    const { errorEvent } = mockStore('android')
    mockFailedPurchase(() => setTimeout(() => errorEvent.emit({ code: 'user-cancelled' })))

    expect(await purchaseYearlyPlan()).toBe('cancelled')
  })

  it('rejects with the error event when the store refuses', async () => {
    const { errorEvent } = mockStore('android')
    mockFailedPurchase(() => errorEvent.emit({ code: 'billing-unavailable' }))

    await expect(purchaseYearlyPlan()).rejects.toEqual({ code: 'billing-unavailable' })
  })

  it('rejects when the store reports neither a purchase nor an error', async () => {
    mockStore('android')
    iap.requestPurchase.mockResolvedValue([])

    await expect(purchaseYearlyPlan()).rejects.toThrow('returned no purchase')
  })

  it('removes its error listener', async () => {
    const { errorEvent } = mockStore('android')

    await purchaseYearlyPlan()

    expect(errorEvent.listeners.size).toBe(0)
  })
})
