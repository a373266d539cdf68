import { useIsFocused } from '@react-navigation/native'
import { useContext, useEffect, useState } from 'react'
import { useStore } from 'zustand'
import type { PlanOffer } from '@/adapters/billing/Billing'
import { showToast } from '@/components/ToastHost'
import { PaywallContext } from '@/context/PaywallContext'
import { useStores } from '@/context/RuntimeContext'
import { PLANS, type Plan } from '@/domain/entitlement/entitlement'
import { useAsyncAction } from '@/hooks/useAsyncAction'
import { useLocale } from '@/hooks/useLocale'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import type { RequestStatus } from '@/stores/requestStatus'

export interface PaywallControls {
  offers: PlanOffer[]
  plansStatus: RequestStatus
  selectedOffer: PlanOffer | undefined
  isPending: boolean
  isBusy: boolean
  loadPlans: () => void
  selectPlan: (plan: Plan) => void
  purchasePlan: (plan: Plan) => void
  restorePurchases: () => void
}

export const usePaywall = (): PaywallControls => {
  const { t } = useLocale()
  const navigation = useAppNavigation()
  const isFocused = useIsFocused()
  const interruptedActionRef = useContext(PaywallContext)
  const entitlement = useStore(useStores().entitlement)
  const { isSubscribed, plans, plansStatus, loadPlans } = entitlement
  const [selectedPlan, selectPlan] = useState<Plan>('yearly')
  const [isPending, setIsPending] = useState(false)

  useEffect(() => {
    void loadPlans()
    return () => {
      interruptedActionRef.current = null
    }
  }, [loadPlans, interruptedActionRef])

  // A purchase, a restore and a pending payment that completes all end here.
  useEffect(() => {
    if (isSubscribed && isFocused) {
      showToast('success', t('paywall.purchased'))
      navigation.goBack()
      interruptedActionRef.current?.()
    }
  }, [isSubscribed, isFocused, navigation, interruptedActionRef, t])

  const [purchasePlan, isPurchasing] = useAsyncAction(async (plan: Plan) => {
    setIsPending((await entitlement.purchasePlan(plan)) === 'pending')
  }, 'paywall.purchaseFailed')

  const [restorePurchases, isRestoring] = useAsyncAction(async () => {
    if (!(await entitlement.restorePurchases())) {
      showToast('info', t('paywall.nothingToRestore'))
    }
  }, 'paywall.restoreFailed')

  const offers = plansStatus === 'ready' ? PLANS.flatMap((plan) => plans.filter((offer) => offer.plan === plan)) : []
  const selectedOffer = offers.find(({ plan }) => plan === selectedPlan) ?? offers.at(0)
  return {
    offers,
    plansStatus,
    selectedOffer,
    isPending,
    isBusy: isPurchasing || isRestoring,
    loadPlans,
    selectPlan,
    purchasePlan,
    restorePurchases,
  }
}
