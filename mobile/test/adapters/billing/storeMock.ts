import NetInfo from '@react-native-community/netinfo'
import * as iap from 'expo-iap'
import { Platform } from 'react-native'

const ONE_WEEK_TRIAL = { paymentMode: 'free-trial', period: { unit: 'week', value: 1 }, periodCount: 1 }

export const IOS_TRIAL_OFFER = { ...ONE_WEEK_TRIAL, id: '', type: 'introductory' }
export const ANDROID_BASE_OFFER = { id: 'base', basePlanIdAndroid: 'base', offerTokenAndroid: 'base-token' }

const ANDROID_TRIAL_OFFER = {
  ...ONE_WEEK_TRIAL,
  id: 'trial',
  type: 'promotional',
  basePlanIdAndroid: 'base',
  offerTokenAndroid: 'trial-token',
}

const DEFAULT_OFFERS = { ios: [IOS_TRIAL_OFFER], android: [ANDROID_BASE_OFFER, ANDROID_TRIAL_OFFER] }

const PRICES = {
  'carvalue.monthly': { price: 9.99, displayPrice: '9,99 ₾' },
  'carvalue.yearly': { price: 79.99, displayPrice: '79,99 ₾' },
}

export const PURCHASE = { id: '1', productId: 'carvalue.yearly', purchaseState: 'purchased' }

const mockEvent = (addListener) => {
  const listeners = new Set()
  addListener.mockImplementation((listener) => {
    listeners.add(listener)
    return { remove: () => listeners.delete(listener) }
  })
  return { listeners, emit: (event) => listeners.forEach((listener) => listener(event)) }
}

/** Configures the mocked expo-iap as a reachable store that sells both plans and holds no purchase. */
export const mockStore = (platform, subscriptionOffers = DEFAULT_OFFERS[platform]) => {
  jest.resetAllMocks()
  jest.replaceProperty(Platform, 'OS', platform)
  NetInfo.fetch.mockResolvedValue({ isConnected: true, isInternetReachable: platform === 'android' })
  iap.initConnection.mockResolvedValue(true)
  iap.isEligibleForIntroOfferIOS.mockResolvedValue(true)
  iap.getActiveSubscriptions.mockResolvedValue([])
  iap.getAvailablePurchases.mockResolvedValue([])
  iap.getPendingTransactionsIOS.mockResolvedValue([])
  iap.requestPurchase.mockResolvedValue(platform === 'ios' ? PURCHASE : [PURCHASE])
  iap.fetchProducts.mockImplementation(async ({ skus }) =>
    skus.map((id) => ({ id, type: 'subs', platform, subscriptionGroupIdIOS: '21', subscriptionOffers, ...PRICES[id] })),
  )
  return { purchaseEvent: mockEvent(iap.purchaseUpdatedListener), errorEvent: mockEvent(iap.purchaseErrorListener) }
}
