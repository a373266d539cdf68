import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import AppText from '@/components/AppText'
import Card from '@/components/Card'
import IconBadge from '@/components/IconBadge'
import SectionHeader from '@/components/SectionHeader'
import { SPACING } from '@/config/theme.config'
import { SYMPTOM_GROUPS, type Symptom } from '@/domain/symptoms/symptom'
import { useLocale } from '@/hooks/useLocale'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { GROUP_ICONS } from './groupIcons'

interface SymptomGroupGridProps {
  symptoms: Symptom[]
}

const SymptomGroupGrid = ({ symptoms }: SymptomGroupGridProps): ReactElement => {
  const { t } = useLocale()
  const navigation = useAppNavigation()
  return (
    <>
      <SectionHeader title={t('symptoms.groupPrompt')} />
      <View style={styles.grid}>
        {SYMPTOM_GROUPS.map((group) => (
          <Card key={group} onPress={() => navigation.navigate('SymptomGroup', { group })} style={styles.card}>
            <IconBadge icon={GROUP_ICONS[group]} />
            <View>
              <AppText variant="bodyStrong">{t(`symptoms.group_${group}`)}</AppText>
              <AppText variant="caption" color="textSecondary">
                {t('symptoms.symptomCount', { count: symptoms.filter((symptom) => symptom.group === group).length })}
              </AppText>
            </View>
          </Card>
        ))}
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  card: { flexGrow: 1, flexBasis: '40%', gap: SPACING.sm, padding: SPACING.md },
})

export default SymptomGroupGrid
