import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import AppText from '@/components/AppText'
import Card from '@/components/Card'
import Icon from '@/components/Icon'
import FailureCard from '@/components/states/FailureCard'
import SkeletonCard from '@/components/states/SkeletonCard'
import StatusChip from '@/components/StatusChip'
import { SPACING } from '@/config/theme.config'
import { getYearlySavingPercent } from '@/domain/entitlement/entitlement'
import { useColors } from '@/hooks/useColors'
import { useLocale } from '@/hooks/useLocale'
import { isFailureStatus } from '@/stores/requestStatus'
import { describeOffer } from './describeOffer'
import type { PaywallControls } from './usePaywall'

interface PlanPickerProps {
  paywall: PaywallControls
}

const PlanPicker = ({
  paywall: { offers, plansStatus, selectedOffer, loadPlans, selectPlan },
}: PlanPickerProps): ReactElement => {
  const colors = useColors()
  const { t } = useLocale()

  if (isFailureStatus(plansStatus)) {
    return <FailureCard status={plansStatus} offlineMessage={t('paywall.offlineMessage')} onRetry={loadPlans} />
  }
  if (plansStatus !== 'ready') {
    return (
      <>
        <SkeletonCard />
        <SkeletonCard />
      </>
    )
  }

  const monthlyPrice = offers.find(({ plan }) => plan === 'monthly')?.price ?? 0
  return (
    <View role="radiogroup" aria-label={t('settings.subscription')} style={styles.plans}>
      {offers.map((offer) => {
        const { plan, price } = offer
        const isSelected = plan === selectedOffer?.plan
        const savingPercent = plan === 'yearly' ? getYearlySavingPercent(price, monthlyPrice) : 0
        return (
          <Card
            key={plan}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectPlan(plan)}
            style={[styles.plan, isSelected && { borderColor: colors.primary }]}
          >
            <Icon
              name={isSelected ? 'check-circle' : 'circle-outline'}
              color={isSelected ? 'primary' : 'textSecondary'}
            />
            <View style={styles.texts}>
              <View style={styles.titleLine}>
                <AppText variant="bodyStrong">{t(`paywall.${plan}`)}</AppText>
                {savingPercent > 0 && (
                  <StatusChip tone="success" label={t('paywall.saving', { percent: savingPercent })} />
                )}
              </View>
              <AppText variant="caption" color="textSecondary">
                {describeOffer(t, offer)}
              </AppText>
            </View>
          </Card>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  plans: { gap: SPACING.sm },
  plan: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, borderWidth: 2, paddingVertical: SPACING.md },
  texts: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
})

export default PlanPicker
