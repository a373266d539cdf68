import { millisecondsInDay } from 'date-fns/constants'
import { z } from 'zod'

export const PLANS = ['yearly', 'monthly'] as const
export type Plan = (typeof PLANS)[number]

/** An active subscription, as the app store reports it. */
export interface Subscription {
  plan: Plan
  /** ISO 8601 instant; null where the store does not report it. */
  expiresAt: string | null
}

export const entitlementSchema = z.object({
  active: z.boolean(),
  /** The latest plan; it stays set after expiry. */
  plan: z.enum(PLANS).nullable(),
  expiresAt: z.string().nullable(),
  /** When the app store last answered. */
  checkedAt: z.string().nullable(),
  usedFreeDrive: z.boolean(),
})

export type Entitlement = z.infer<typeof entitlementSchema>

export const FREE_ENTITLEMENT: Entitlement = {
  active: false,
  plan: null,
  expiresAt: null,
  checkedAt: null,
  usedFreeDrive: false,
}

const RENEWAL_GRACE_MS = 5 * millisecondsInDay
const PLAN_PERIOD_MS: Record<Plan, number> = { monthly: 31 * millisecondsInDay, yearly: 366 * millisecondsInDay }

/** Records the app store's answer. A null `subscription` means that the store reports none active. */
export const applySubscription = (
  entitlement: Entitlement,
  subscription: Subscription | null,
  now: Date,
): Entitlement => ({
  ...entitlement,
  ...subscription,
  active: subscription !== null,
  checkedAt: now.toISOString(),
})

/**
 * A cached subscription holds until its paid period ends, plus a grace period for a renewal that cannot be checked.
 * Without `expiresAt`, the period is taken to start at the last check.
 */
export const isSubscriptionActive = ({ active, plan, expiresAt, checkedAt }: Entitlement, now: Date): boolean => {
  if (!active || !plan || !checkedAt) {
    return false
  }
  const checkedAtMs = Date.parse(checkedAt)
  const periodEndMs = expiresAt ? Math.max(Date.parse(expiresAt), checkedAtMs) : checkedAtMs + PLAN_PERIOD_MS[plan]
  return now.getTime() < periodEndMs + RENEWAL_GRACE_MS
}

/** Returns the whole percentage that the yearly price saves against twelve monthly payments; never negative. */
export const getYearlySavingPercent = (yearlyPrice: number, monthlyPrice: number): number =>
  monthlyPrice > 0 ? Math.max(0, Math.round((1 - yearlyPrice / (12 * monthlyPrice)) * 100)) : 0
