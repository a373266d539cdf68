import {
  fetchProducts,
  isEligibleForIntroOfferIOS,
  type AndroidSubscriptionOfferInput,
  type ProductSubscription,
  type SubscriptionOffer,
} from 'expo-iap'
import { PLANS, type Plan } from '@/domain/entitlement/entitlement'
import type { PlanOffer } from './Billing'

/** Both are in one App Store subscription group. On Google Play each has one auto-renewing base plan. */
export const PRODUCT_IDS: Record<Plan, string> = { monthly: 'carvalue.monthly', yearly: 'carvalue.yearly' }

const DAYS_PER_UNIT = { day: 1, week: 7, month: 30, year: 365 }

export const findPlan = (productId: string): Plan | undefined => PLANS.find((plan) => PRODUCT_IDS[plan] === productId)

export const fetchProduct = async (plan: Plan): Promise<ProductSubscription> => {
  const products = await fetchProducts({ skus: [PRODUCT_IDS[plan]], type: 'subs' })
  const product = products?.[0]
  if (product?.type !== 'subs') {
    throw new Error(`The store has no subscription with productId ${PRODUCT_IDS[plan]}`)
  }
  return product
}

/** An App Store offer that is not introductory needs a server's signature, so it is ignored. */
const findTrialOffer = (product: ProductSubscription): SubscriptionOffer | undefined =>
  product.subscriptionOffers?.find(
    (offer) => offer.paymentMode === 'free-trial' && (product.platform === 'android' || offer.type === 'introductory'),
  )

const isEligibleForTrial = async (product: ProductSubscription): Promise<boolean> => {
  if (product.platform === 'android') {
    // Google Play returns only the offers for which the user is eligible.
    return true
  }
  return product.subscriptionGroupIdIOS ? isEligibleForIntroOfferIOS(product.subscriptionGroupIdIOS) : false
}

const getTrialDayCount = async (product: ProductSubscription): Promise<number | null> => {
  const offer = findTrialOffer(product)
  if (!offer?.period || offer.period.unit === 'unknown' || !(await isEligibleForTrial(product))) {
    return null
  }
  return DAYS_PER_UNIT[offer.period.unit] * offer.period.value * (offer.periodCount || 1)
}

export const fetchPlanOffer = async (plan: Plan): Promise<PlanOffer> => {
  const product = await fetchProduct(plan)
  if (!product.price) {
    throw new Error(`The store has no price for productId ${product.id}`)
  }
  const trialDayCount = await getTrialDayCount(product)
  return { plan, displayPrice: product.displayPrice, price: product.price, trialDayCount }
}

/** Google Play needs an explicit offer: the free trial if there is one, otherwise the base plan. */
export const selectAndroidOffers = (product: ProductSubscription): AndroidSubscriptionOfferInput[] => {
  const basePlanOffer = product.subscriptionOffers?.find((offer) => offer.id === offer.basePlanIdAndroid)
  const offerToken = (findTrialOffer(product) ?? basePlanOffer)?.offerTokenAndroid
  return offerToken ? [{ sku: product.id, offerToken }] : []
}
