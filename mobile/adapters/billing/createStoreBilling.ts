import NetInfo from '@react-native-community/netinfo'
import {
  deepLinkToSubscriptions,
  getActiveSubscriptions,
  initConnection,
  purchaseUpdatedListener,
  restorePurchases,
  type ActiveSubscription,
} from 'expo-iap'
import { Platform } from 'react-native'
import { PLANS, type Subscription } from '@/domain/entitlement/entitlement'
import { runInBackground } from '@/utils/logError'
import type { Billing } from './Billing'
import { fetchPlanOffer, fetchProduct, findPlan, PRODUCT_IDS } from './storeProducts'
import { finishOutstandingPurchases, finishPurchase, purchaseProduct } from './storePurchases'

/** `initConnection` reuses an open connection and replaces a lost one, so it precedes every store call. */
const ensureConnection = async (): Promise<void> => {
  if (!(await initConnection())) {
    throw new Error('initConnection returned false: the store is unavailable on this device')
  }
}

const toSubscription = (storeSubscription: ActiveSubscription): Subscription | null => {
  const { productId, isActive, expirationDateIOS, renewalInfoIOS } = storeSubscription
  // `isActive` is false during the App Store's billing grace period, in which the user keeps access.
  const graceEndMs = renewalInfoIOS?.gracePeriodExpirationDate ?? 0
  const isInGracePeriod = graceEndMs > Date.now()
  const plan = findPlan(productId)
  if (!plan || !(isActive || isInGracePeriod)) {
    return null
  }

  const expiresAtMs = isInGracePeriod ? graceEndMs : expirationDateIOS
  return { plan, expiresAt: expiresAtMs ? new Date(expiresAtMs).toISOString() : null }
}

/** On iOS `isInternetReachable` is always false, because `createDeviceConnectivity` turns off the probe behind it. */
const isDeviceOffline = async (): Promise<boolean> => {
  const { isConnected, isInternetReachable } = await NetInfo.fetch()
  return isConnected === false || (Platform.OS === 'android' && isInternetReachable === false)
}

const getEntitlement = async (): Promise<Subscription | null> => {
  await ensureConnection()
  runInBackground('finishOutstandingPurchases', finishOutstandingPurchases())

  const storeSubscriptions = await getActiveSubscriptions(Object.values(PRODUCT_IDS))
  const subscription = storeSubscriptions.map(toSubscription).find((candidate) => candidate !== null)
  if (subscription) {
    return subscription
  }

  // Offline, both stores answer from a cache that lacks the latest renewal.
  if (await isDeviceOffline()) {
    throw new Error('Cannot confirm that no subscription is active: the device is offline')
  }
  return null
}

export const createStoreBilling = (): Billing => {
  const listeners = new Set<() => void>()

  // Registered before the first connection, at which the store replays its queued transactions.
  purchaseUpdatedListener((purchase) => {
    if (purchase.purchaseState === 'purchased') {
      runInBackground('finishPurchase', finishPurchase(purchase))
      listeners.forEach((listener) => listener())
    }
  })

  return {
    getEntitlement,

    async getPlans() {
      await ensureConnection()
      return Promise.all(PLANS.map(fetchPlanOffer))
    },

    async purchasePlan(plan) {
      await ensureConnection()
      return purchaseProduct(await fetchProduct(plan))
    },

    async restorePurchases() {
      await ensureConnection()
      await restorePurchases()
      return getEntitlement()
    },

    subscribeToPurchases(listener) {
      listeners.add(listener)
      runInBackground('ensureConnection', ensureConnection())
      return () => {
        listeners.delete(listener)
      }
    },

    async openSubscriptionManagement() {
      await ensureConnection()
      await deepLinkToSubscriptions()
    },
  }
}
