import type { Plan, Subscription } from '@/domain/entitlement/entitlement'

export interface PlanOffer {
  plan: Plan
  /** The recurring price as the store formats it, in the currency of the user's store account. */
  displayPrice: string
  price: number
  /** Null when the user is not eligible for a free trial. */
  trialDayCount: number | null
}

/** `pending` awaits a payment or an approval; `subscribeToPurchases` reports its completion. */
export type PurchaseResult = 'purchased' | 'pending' | 'cancelled'

export interface Billing {
  getPlans(): Promise<PlanOffer[]>
  /** Rejects when the store refuses the purchase. */
  purchasePlan(plan: Plan): Promise<PurchaseResult>
  /** May ask the user to sign in to the store. Returns null when no subscription is active. */
  restorePurchases(): Promise<Subscription | null>
  /** Returns null when the store reports no active subscription. Rejects when the store cannot be queried. */
  getEntitlement(): Promise<Subscription | null>
  /** Calls `listener` after each completed purchase or renewal. Returns a function that unsubscribes. */
  subscribeToPurchases(listener: () => void): () => void
  openSubscriptionManagement(): Promise<void>
}
