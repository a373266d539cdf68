import type { ReactElement } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import ActionButton from '@/components/ActionButton'
import AppText from '@/components/AppText'
import Banner from '@/components/Banner'
import IconButton from '@/components/IconButton'
import ScreenFooter from '@/components/layout/ScreenFooter'
import TextButton from '@/components/TextButton'
import { SPACING } from '@/config/theme.config'
import { useColors } from '@/hooks/useColors'
import { useLocale } from '@/hooks/useLocale'
import type { ScreenProps } from '@/navigation/routeTypes'
import { describeOffer } from './describeOffer'
import PaywallPitch from './PaywallPitch'
import PlanPicker from './PlanPicker'
import { useManageSubscription } from './useManageSubscription'
import { usePaywall } from './usePaywall'

const PaywallScreen = ({ navigation, route }: ScreenProps<'Paywall'>): ReactElement => {
  const colors = useColors()
  const { t } = useLocale()
  const insets = useSafeAreaInsets()
  const paywall = usePaywall()
  const manageSubscription = useManageSubscription()
  const { selectedOffer: offer, isBusy } = paywall

  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <View style={[styles.bar, { backgroundColor: colors.appBar, paddingTop: insets.top }]}>
        <IconButton icon="close" label={t('common.close')} color="onAppBar" onPress={navigation.goBack} />
      </View>
      <ScrollView contentContainerStyle={!offer && { paddingBottom: insets.bottom }}>
        <PaywallPitch heading={t(`paywall.${route.params?.feature ?? 'general'}`)} />
        <View style={styles.content}>
          <PlanPicker paywall={paywall} />
          <AppText variant="caption" color="textSecondary" isCentered>
            {t('paywall.dataIsKept')}
          </AppText>
          <View>
            <View style={styles.links}>
              <TextButton label={t('paywall.restore')} isDisabled={isBusy} onPress={paywall.restorePurchases} />
              <TextButton label={t('paywall.manage')} onPress={manageSubscription} />
            </View>
            <View style={styles.links}>
              {' '}
              <TextButton
                label={t('legal.terms')}
                color="textSecondary"
                onPress={() => navigation.navigate('Legal', { page: 'terms' })}
              />
              <TextButton
                label={t('legal.privacy')}
                color="textSecondary"
                onPress={() => navigation.navigate('Legal', { page: 'privacy' })}
              />
            </View>
          </View>
        </View>
      </ScrollView>
      {offer && (
        <ScreenFooter>
          {paywall.isPending && <Banner tone="info" icon="clock-outline" message={t('paywall.pending')} />}
          <ActionButton
            label={t(offer.trialDayCount ? 'paywall.startTrial' : 'common.subscribe')}
            isBusy={isBusy}
            onPress={() => paywall.purchasePlan(offer.plan)}
          />
          <AppText variant="caption" color="textSecondary" isCentered>
            {t('paywall.renewal', { offer: describeOffer(t, offer) })}
          </AppText>
        </ScreenFooter>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  bar: { paddingHorizontal: 6 },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACING.xl },
})

export default PaywallScreen
