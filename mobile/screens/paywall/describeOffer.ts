import type { PlanOffer } from '@/adapters/billing/Billing'
import type { Translate } from '@/lang/i18n'

/** "9.99 ₾ a month", or "7 days free, then 59.99 ₾ a year". */
export const describeOffer = (t: Translate, { plan, displayPrice, trialDayCount }: PlanOffer): string => {
  const price = t(`paywall.${plan}Price`, { price: displayPrice })
  return trialDayCount ? t('paywall.trial', { count: trialDayCount, price }) : price
}
