import type { ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import AppText from '@/components/AppText'
import HeroBackground from '@/components/HeroBackground'
import Icon, { type IconName } from '@/components/Icon'
import VehicleArtwork from '@/components/vehicleArtwork/VehicleArtwork'
import { SPACING } from '@/config/theme.config'
import { useColors } from '@/hooks/useColors'
import { useLocale } from '@/hooks/useLocale'
import type { MessageKey } from '@/lang/i18n'

interface PaywallPitchProps {
  heading: string
}

const BENEFITS: { icon: IconName; textKey: MessageKey }[] = [
  { icon: 'garage-variant', textKey: 'paywall.benefitVehicles' },
  { icon: 'navigation-variant', textKey: 'paywall.benefitNavigator' },
  { icon: 'engine', textKey: 'paywall.benefitScanner' },
  { icon: 'calculator-variant-outline', textKey: 'paywall.benefitMoney' },
  { icon: 'qrcode', textKey: 'paywall.benefitDaily' },
]

/** In a shorter window, the artwork would push the plans out of view. */
const MIN_ARTWORK_WINDOW_HEIGHT = 740

const PaywallPitch = ({ heading }: PaywallPitchProps): ReactElement => {
  const colors = useColors()
  const { t } = useLocale()
  const { height, fontScale } = useWindowDimensions()
  return (
    <>
      <View style={[styles.hero, { backgroundColor: colors.appBar }]}>
        <HeroBackground />
        <AppText role="heading" variant="title" color="onAppBar" style={styles.heading}>
          {heading}
        </AppText>
        {height / fontScale >= MIN_ARTWORK_WINDOW_HEIGHT && (
          <View style={styles.artwork}>
            <VehicleArtwork bodyType="sedan" paint="white" width={210} />
          </View>
        )}
      </View>
      <View style={styles.benefits}>
        {BENEFITS.map(({ icon, textKey }) => (
          <View key={textKey} style={styles.benefit}>
            <Icon name={icon} color="primary" size={22} />
            <AppText style={styles.benefitText}>{t(textKey)}</AppText>
          </View>
        ))}
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  hero: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  heading: { maxWidth: 300, fontSize: 26, lineHeight: 32 },
  artwork: { alignSelf: 'flex-end' },
  benefits: { gap: SPACING.md, padding: SPACING.lg },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  benefitText: { flex: 1 },
})

export default PaywallPitch
