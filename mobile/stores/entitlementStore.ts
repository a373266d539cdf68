import { createStore, type StoreApi } from 'zustand'
import type { PlanOffer, PurchaseResult } from '@/adapters/billing/Billing'
import { createStoredValue } from '@/database/storedValue'
import type { AccessContext } from '@/domain/entitlement/access'
import {
  applySubscription,
  entitlementSchema,
  FREE_ENTITLEMENT,
  isSubscriptionActive,
  type Entitlement,
  type Plan,
  type Subscription,
} from '@/domain/entitlement/entitlement'
import type { StoreDependencies } from '@/runtime/dependencies'
import { createSerialQueue } from '@/utils/createSerialQueue'
import { logError } from '@/utils/logError'
import { toFailureStatus, type RequestStatus } from './requestStatus'

/** The app store's list of subscriptions can lag this long behind a purchase that it has confirmed. */
const PURCHASE_LISTING_DELAY_MS = 10 * 60_000

/** The state is itself an AccessContext, so it can be passed to the functions of `domain/entitlement/access`. */
export interface EntitlementState extends AccessContext {
  entitlement: Entitlement
  plans: PlanOffer[]
  plansStatus: RequestStatus
  loadEntitlement(): Promise<void>
  /** Asks the app store. If it cannot answer, this rejects and the cached entitlement stands. */
  refreshEntitlement(): Promise<void>
  loadPlans(): Promise<void>
  purchasePlan(plan: Plan): Promise<PurchaseResult>
  /** Resolves to true when the app store found an active subscription. */
  restorePurchases(): Promise<boolean>
  markFreeDriveUsed(): Promise<void>
}

export type EntitlementStore = StoreApi<EntitlementState>

export const createEntitlementStore = ({
  billing,
  clock,
  connectivity,
  preferenceStorage,
}: StoreDependencies): EntitlementStore => {
  const cachedEntitlement = createStoredValue(preferenceStorage, 'entitlement', entitlementSchema)
  const enqueueTask = createSerialQueue()
  let unlistedPurchase: { plan: Plan; purchasedAtMs: number } | null = null

  const applyUnlistedPurchase = (listedSubscription: Subscription | null): Subscription | null => {
    const ageMs = clock.getNow().getTime() - (unlistedPurchase?.purchasedAtMs ?? 0)
    if (listedSubscription || ageMs > PURCHASE_LISTING_DELAY_MS) {
      unlistedPurchase = null
    }
    return unlistedPurchase ? { plan: unlistedPurchase.plan, expiresAt: null } : listedSubscription
  }

  return createStore((set, get) => {
    const showEntitlement = (entitlement: Entitlement): void =>
      set({
        entitlement,
        isSubscribed: isSubscriptionActive(entitlement, clock.getNow()),
        usedFreeDrive: entitlement.usedFreeDrive,
      })

    // A paid purchase unlocks the app even when the cache cannot be written.
    const saveEntitlement = async (entitlement: Entitlement): Promise<void> => {
      showEntitlement(entitlement)
      await cachedEntitlement.writeValue(entitlement).catch((error) => logError('Caching the entitlement', error))
    }

    // Queued, so that a slow answer from before a purchase cannot overwrite the purchase.
    const syncSubscription = (getSubscription: () => Promise<Subscription | null>): Promise<void> =>
      enqueueTask(async () => {
        const subscription = applyUnlistedPurchase(await getSubscription())
        await saveEntitlement(applySubscription(get().entitlement, subscription, clock.getNow()))
      })

    clock.subscribeToTicks(() => showEntitlement(get().entitlement))

    return {
      entitlement: FREE_ENTITLEMENT,
      isSubscribed: false,
      usedFreeDrive: false,
      plans: [],
      plansStatus: 'idle',

      loadEntitlement: async () => showEntitlement((await cachedEntitlement.readValue()) ?? FREE_ENTITLEMENT),

      refreshEntitlement: () => syncSubscription(() => billing.getEntitlement()),

      loadPlans: async () => {
        set({ plansStatus: 'loading' })
        try {
          const plans = await billing.getPlans()
          set({ plans, plansStatus: plans.length > 0 ? 'ready' : 'failed' })
        } catch (error) {
          set({ plansStatus: connectivity.isOnline() ? toFailureStatus('Loading plans', error) : 'offline' })
        }
      },

      purchasePlan: async (plan) => {
        const result = await billing.purchasePlan(plan)
        if (result === 'purchased') {
          await syncSubscription(() => {
            unlistedPurchase = { plan, purchasedAtMs: clock.getNow().getTime() }
            return billing.getEntitlement().catch(() => null)
          })
        }
        return result
      },

      restorePurchases: async () => {
        await syncSubscription(() => billing.restorePurchases())
        return get().isSubscribed
      },

      markFreeDriveUsed: () => saveEntitlement({ ...get().entitlement, usedFreeDrive: true }),
    }
  })
}
