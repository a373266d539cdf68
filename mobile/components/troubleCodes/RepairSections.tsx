import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { RADIUS, SPACING } from '@/config/theme.config'
import type { LocalizedText, Mechanic } from '@/domain/troubleCodes/troubleCode'
import { useColors } from '@/hooks/useColors'
import type { Locale } from '@/lang/locale'
import AppText from '../AppText'
import Card from '../Card'
import type { IconName } from '../Icon'
import ListCard from '../ListCard'
import ListRow from '../ListRow'
import SectionHeader from '../SectionHeader'

interface RepairSectionsProps {
  causes: LocalizedText[]
  mechanic: Mechanic
  /** May differ from the app's locale, to show the screen to a mechanic. */
  locale: Locale
}

const MECHANIC_ICONS: Record<Mechanic, IconName> = {
  diagnostics: 'laptop',
  engine: 'engine-outline',
  fuel: 'gas-station-outline',
  diesel: 'fuel',
  gas: 'gas-cylinder',
  exhaust: 'pipe',
  cooling: 'coolant-temperature',
  transmission: 'car-shift-pattern',
  electrical: 'car-battery',
  hybrid: 'car-electric-outline',
  brakes: 'car-brake-alert',
  suspension: 'steering',
  tyres: 'tire',
  airbags: 'airbag',
  climate: 'snowflake',
}

/** The likely causes of a code or symptom, and the kind of mechanic who repairs them. */
const RepairSections = ({ causes, mechanic, locale: { t, language } }: RepairSectionsProps): ReactElement => {
  const colors = useColors()
  return (
    <>
      {causes.length > 0 && (
        <>
          <SectionHeader title={t('troubleCodes.causes')} />
          <Card style={styles.causes}>
            {causes.map((cause, index) => (
              <View key={cause.en} style={styles.cause}>
                <View style={[styles.rank, { backgroundColor: colors.primaryTint }]}>
                  <AppText variant="captionStrong" color="primary">
                    {index + 1}
                  </AppText>
                </View>
                <AppText style={styles.causeText}>{cause[language]}</AppText>
              </View>
            ))}
          </Card>
        </>
      )}
      <SectionHeader title={t('troubleCodes.mechanic')} />
      <ListCard>
        <ListRow icon={MECHANIC_ICONS[mechanic]} title={t(`troubleCodes.mechanic_${mechanic}`)} />
      </ListCard>
    </>
  )
}

const styles = StyleSheet.create({
  causes: { gap: SPACING.md },
  cause: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  rank: { minWidth: 28, minHeight: 28, borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
  causeText: { flex: 1 },
})

export default RepairSections
