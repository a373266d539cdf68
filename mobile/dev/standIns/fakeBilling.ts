import { addMonths } from 'date-fns/addMonths'
import type { Billing, PurchaseResult } from '@/adapters/billing/Billing'
import { showToast } from '@/components/ToastHost'
import type { Plan, Subscription } from '@/domain/entitlement/entitlement'
import { createControls } from '../createControls'
import { adjustableClock } from './adjustableClock'
import { connectionControls } from './switchableConnectivity'

interface BillingControls {
  subscription: 'none' | 'active' | 'expired'
  plan: Plan
  purchaseResult: PurchaseResult | 'refused'
}

export const billingControls = createControls<BillingControls>('billing', {
  subscription: 'none',
  plan: 'yearly',
  purchaseResult: 'purchased',
})

const getSubscription = async (): Promise<Subscription | null> => {
  const { subscription, plan } = billingControls.getState()
  const expiresAt = addMonths(adjustableClock.getNow(), plan === 'yearly' ? 12 : 1).toISOString()
  return subscription === 'active' ? { plan, expiresAt } : null
}

export const fakeBilling: Billing = {
  getPlans: async () => {
    if (!connectionControls.getState().isEnabled) {
      throw new Error('The test store is unreachable while the connection is off')
    }
    const trialDayCount = billingControls.getState().subscription === 'none' ? 7 : null
    return [
      { plan: 'yearly', price: 59.99, displayPrice: '59.99\u00A0₾', trialDayCount },
      { plan: 'monthly', price: 9.99, displayPrice: '9.99\u00A0₾', trialDayCount: null },
    ]
  },
  purchasePlan: async (plan) => {
    const { purchaseResult } = billingControls.getState()
    if (purchaseResult === 'refused') {
      throw new Error('The test store refused the purchase')
    }
    if (purchaseResult === 'purchased') {
      billingControls.setState({ subscription: 'active', plan })
    }
    return purchaseResult
  },
  restorePurchases: getSubscription,
  getEntitlement: getSubscription,
  subscribeToPurchases: (listener) => billingControls.subscribe(() => listener()),
  openSubscriptionManagement: async () => showToast('info', 'The developer panel manages the test subscription.'),
}
