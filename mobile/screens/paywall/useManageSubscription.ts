import { useDependencies } from '@/context/RuntimeContext'
import { useAsyncAction } from '@/hooks/useAsyncAction'

/** Returns the action that opens the app store's subscription settings. */
export const useManageSubscription = (): (() => void) => {
  const { billing } = useDependencies()
  const [manageSubscription] = useAsyncAction(() => billing.openSubscriptionManagement(), 'paywall.restoreFailed')
  return manageSubscription
}
