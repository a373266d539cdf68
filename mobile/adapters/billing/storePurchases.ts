import {
  ErrorCode,
  finishTransaction,
  getActiveSubscriptions,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  purchaseErrorListener,
  requestPurchase,
  type ProductSubscription,
  type Purchase,
  type RequestSubscriptionPropsByPlatforms,
} from 'expo-iap'
import { Platform } from 'react-native'
import { waitForDelay } from '@/utils/waitForDelay'
import type { PurchaseResult } from './Billing'
import { PRODUCT_IDS, selectAndroidOffers } from './storeProducts'

const ERROR_EVENT_TIMEOUT_MS = 500

const RESULTS_BY_ERROR_CODE = new Map<unknown, PurchaseResult>([
  [ErrorCode.UserCancelled, 'cancelled'],
  [ErrorCode.DeferredPayment, 'pending'],
  [ErrorCode.Pending, 'pending'],
])

const createPurchaseRequest = async (product: ProductSubscription): Promise<RequestSubscriptionPropsByPlatforms> => {
  if (product.platform === 'ios') {
    return { apple: { sku: product.id } }
  }

  // Google Play bills both plans unless the request names the subscription that it replaces.
  const subscriptions = await getActiveSubscriptions(Object.values(PRODUCT_IDS))
  const replacedSubscription = subscriptions.find(({ productId }) => productId !== product.id)
  return {
    google: {
      skus: [product.id],
      subscriptionOffers: selectAndroidOffers(product),
      purchaseToken: replacedSubscription?.purchaseToken,
      subscriptionProductReplacementParams: replacedSubscription && {
        oldProductId: replacedSubscription.productId,
        replacementMode: 'with-time-proration',
      },
    },
  }
}

/** On a failure iOS rejects, while Android resolves with no purchase and emits the error as an event. */
const runPurchaseFlow = async (request: RequestSubscriptionPropsByPlatforms): Promise<Purchase> => {
  let emittedError: unknown
  const errorSubscription = purchaseErrorListener((error) => {
    emittedError = error
  })

  try {
    const result = await requestPurchase({ type: 'subs', request })
    const purchase = Array.isArray(result) ? result[0] : result
    if (purchase) {
      return purchase
    }
    if (!emittedError) {
      await waitForDelay(ERROR_EVENT_TIMEOUT_MS)
    }
    throw emittedError ?? new Error('requestPurchase returned no purchase and emitted no error')
  } finally {
    errorSubscription.remove()
  }
}

export const purchaseProduct = async (product: ProductSubscription): Promise<PurchaseResult> => {
  try {
    const purchase = await runPurchaseFlow(await createPurchaseRequest(product))
    return purchase.purchaseState === 'purchased' ? 'purchased' : 'pending'
  } catch (error) {
    const result = RESULTS_BY_ERROR_CODE.get((error as { code?: unknown }).code)
    if (!result) {
      throw error
    }
    return result
  }
}

/** Google Play refunds a purchase that is not acknowledged within three days, and refuses to acknowledge a pending one. */
export const finishPurchase = async (purchase: Purchase): Promise<void> => {
  const isAcknowledged = 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid
  if (purchase.purchaseState === 'purchased' && !isAcknowledged) {
    await finishTransaction({ purchase, isConsumable: false })
  }
}

/** Finishes the purchases that completed while the app was closed, or for which `finishPurchase` failed. */
export const finishOutstandingPurchases = async (): Promise<void> => {
  const purchases = Platform.OS === 'ios' ? await getPendingTransactionsIOS() : await getAvailablePurchases()
  await Promise.all(purchases.map(finishPurchase))
}
