import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import ListCard from '@/components/ListCard'
import ListRow from '@/components/ListRow'
import { useStores } from '@/context/RuntimeContext'
import { useLocale } from '@/hooks/useLocale'
import { joinCaption } from '@/lang/locale'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useManageSubscription } from '../paywall/useManageSubscription'

const SubscriptionSection = (): ReactElement => {
  const { t, formatDate } = useLocale()
  const navigation = useAppNavigation()
  const manageSubscription = useManageSubscription()
  const { isSubscribed, entitlement } = useStore(useStores().entitlement)
  const { plan, expiresAt } = entitlement

  if (!isSubscribed) {
    const state = plan ? 'expired' : 'freePlan'
    return (
      <ListCard>
        <ListRow
          icon="crown-outline"
          title={t(`settings.${state}`)}
          subtitle={t(`settings.${state}Hint`)}
          onPress={() => navigation.navigate('Paywall')}
        />
      </ListCard>
    )
  }
  return (
    <ListCard>
      <ListRow
        icon="crown"
        tone="success"
        title={t('settings.active')}
        subtitle={joinCaption(
          plan && t(`paywall.${plan}`),
          expiresAt && t('settings.paidUntil', { date: formatDate(expiresAt) }),
        )}
      />
      <ListRow icon="credit-card-outline" title={t('paywall.manage')} onPress={manageSubscription} />
    </ListCard>
  )
}

export default SubscriptionSection
