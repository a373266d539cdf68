import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import AppText from '@/components/AppText'
import Card from '@/components/Card'
import IconBadge from '@/components/IconBadge'
import ScrollScreen from '@/components/layout/ScrollScreen'
import { SPACING } from '@/config/theme.config'
import { useLocale } from '@/hooks/useLocale'
import type { ScreenProps } from '@/navigation/routeTypes'
import { LEGAL_PAGES } from './legalPages'

const LegalScreen = ({ route }: ScreenProps<'Legal'>): ReactElement => {
  const { t } = useLocale()
  return (
    <ScrollScreen title={t(`legal.${route.params.page}`)}>
      {LEGAL_PAGES[route.params.page].map(({ topic, icon }) => (
        <Card key={topic} style={styles.card}>
          <View style={styles.header}>
            <IconBadge icon={icon} />
            <AppText role="heading" variant="subheading" style={styles.title}>
              {t(`legal.${topic}Title`)}
            </AppText>
          </View>
          <AppText color="textSecondary">{t(`legal.${topic}Text`)}</AppText>
        </Card>
      ))}
    </ScrollScreen>
  )
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
})

export default LegalScreen
