import * as iap from 'expo-iap'
import { createStoreBilling } from '@/adapters/billing/createStoreBilling'
import { ANDROID_BASE_OFFER, IOS_TRIAL_OFFER, mockStore } from './storeMock'

jest.mock('expo-iap')
jest.mock('@react-native-community/netinfo', () => ({ fetch: jest.fn() }))

describe('getPlans', () => {
  it.each(['ios', 'android'])('returns the store prices and the trial on %s', async (platform) => {
    mockStore(platform)

    expect(await createStoreBilling().getPlans()).toEqual([
      { plan: 'yearly', displayPrice: '79,99 ₾', price: 79.99, trialDayCount: 7 },
      { plan: 'monthly', displayPrice: '9,99 ₾', price: 9.99, trialDayCount: 7 },
    ])
  })

  it('omits the trial when the App Store reports that the user is not eligible', async () => {
    mockStore('ios')
    iap.isEligibleForIntroOfferIOS.mockResolvedValue(false)

    const [offer] = await createStoreBilling().getPlans()

    expect(offer.trialDayCount).toBeNull()
  })

  it.each([
    ['a Google Play base plan', 'android', ANDROID_BASE_OFFER],
    ['a promotional App Store offer', 'ios', { ...IOS_TRIAL_OFFER, type: 'promotional' }],
    ['a paid introductory offer', 'ios', { ...IOS_TRIAL_OFFER, paymentMode: 'pay-up-front' }],
  ])('does not report %s as a trial', async (_description, platform, storeOffer) => {
    mockStore(platform, [storeOffer])

    const [offer] = await createStoreBilling().getPlans()

    expect(offer.trialDayCount).toBeNull()
  })

  it('rejects with the id of a product that the store lacks', async () => {
    mockStore('ios')
    iap.fetchProducts.mockResolvedValue([])

    await expect(createStoreBilling().getPlans()).rejects.toThrow('no subscription with productId carvalue.yearly')
  })

  it('rejects when a product has no price', async () => {
    mockStore('android')
    iap.fetchProducts.mockResolvedValue([{ id: 'carvalue.yearly', type: 'subs', price: null }])

    await expect(createStoreBilling().getPlans()).rejects.toThrow('no price for productId carvalue.yearly')
  })

  it('reconnects after a failed connection', async () => {
    mockStore('android')
    iap.initConnection.mockRejectedValueOnce(new Error('Service disconnected'))
    const billing = createStoreBilling()
    await expect(billing.getPlans()).rejects.toThrow('Service disconnected')

    expect(await billing.getPlans()).toHaveLength(2)
  })
})
