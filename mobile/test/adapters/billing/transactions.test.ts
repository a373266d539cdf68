import * as iap from 'expo-iap'
import { createStoreBilling } from '@/adapters/billing/createStoreBilling'
import { mockStore, PURCHASE } from './storeMock'

jest.mock('expo-iap')
jest.mock('@react-native-community/netinfo', () => ({ fetch: jest.fn() }))

describe('transaction finishing', () => {
  it('finishes a purchase that the store emits', () => {
    const { purchaseEvent } = mockStore('ios')
    createStoreBilling()

    purchaseEvent.emit(PURCHASE)

    expect(iap.finishTransaction).toHaveBeenCalledWith({ purchase: PURCHASE, isConsumable: false })
  })

  it.each([
    ['ios', 'getPendingTransactionsIOS'],
    ['android', 'getAvailablePurchases'],
  ])('finishes a purchase that completed while the app was closed on %s', async (platform, queryName) => {
    mockStore(platform)
    iap[queryName].mockResolvedValue([PURCHASE])

    await createStoreBilling().getEntitlement()

    expect(iap.finishTransaction).toHaveBeenCalledWith({ purchase: PURCHASE, isConsumable: false })
  })

  it.each([{ purchaseState: 'pending' }, { isAcknowledgedAndroid: true }])(
    'skips a purchase with %j',
    async (fields) => {
      mockStore('android')
      iap.getAvailablePurchases.mockResolvedValue([{ ...PURCHASE, ...fields }])

      await createStoreBilling().getEntitlement()

      expect(iap.finishTransaction).not.toHaveBeenCalled()
    },
  )

  it('returns the entitlement when finishing fails', async () => {
    mockStore('android')
    iap.getAvailablePurchases.mockResolvedValue([PURCHASE])
    iap.getActiveSubscriptions.mockResolvedValue([{ productId: 'carvalue.yearly', isActive: true }])
    iap.finishTransaction.mockRejectedValue(new Error('Service unavailable'))
    jest.spyOn(console, 'warn').mockImplementation()

    expect(await createStoreBilling().getEntitlement()).toMatchObject({ plan: 'yearly' })
  })
})

describe('subscribeToPurchases', () => {
  it.each([
    [1, 'purchased'],
    [0, 'pending'],
  ])('calls the listener %d times for a %s event', (callCount, purchaseState) => {
    const { purchaseEvent } = mockStore('android')
    const listener = jest.fn()
    createStoreBilling().subscribeToPurchases(listener)

    purchaseEvent.emit({ ...PURCHASE, purchaseState })

    expect(listener).toHaveBeenCalledTimes(callCount)
  })

  it('does not call an unsubscribed listener', () => {
    const { purchaseEvent } = mockStore('ios')
    const listener = jest.fn()
    const unsubscribe = createStoreBilling().subscribeToPurchases(listener)

    unsubscribe()
    purchaseEvent.emit(PURCHASE)

    expect(listener).not.toHaveBeenCalled()
  })
})
