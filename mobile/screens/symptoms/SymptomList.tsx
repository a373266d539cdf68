import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import AppText from '@/components/AppText'
import Card from '@/components/Card'
import Icon from '@/components/Icon'
import CardList from '@/components/layout/CardList'
import StatusChip from '@/components/StatusChip'
import { URGENCY_STYLES } from '@/components/troubleCodes/urgencyStyles'
import { SPACING } from '@/config/theme.config'
import type { Symptom } from '@/domain/symptoms/symptom'
import { useLocale } from '@/hooks/useLocale'
import { useAppNavigation } from '@/navigation/useAppNavigation'

interface SymptomListProps {
  symptoms: Symptom[]
  header?: ReactNode
}

const SymptomList = ({ symptoms, header }: SymptomListProps): ReactElement => {
  const { t, language } = useLocale()
  const navigation = useAppNavigation()

  const renderCard = (symptom: Symptom): ReactElement => (
    <Card onPress={() => navigation.navigate('SymptomDetail', { symptom })} style={styles.card}>
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{symptom.title[language]}</AppText>
        <AppText variant="caption" color="textSecondary">
          {symptom.occurrence[language]}
        </AppText>
        <View style={styles.status}>
          <StatusChip label={t(`troubleCodes.urgency_${symptom.urgency}`)} {...URGENCY_STYLES[symptom.urgency]} />
        </View>
      </View>
      <Icon name="chevron-right" color="textSecondary" />
    </Card>
  )

  return <CardList data={symptoms} keyExtractor={({ id }) => id} header={header} renderCard={renderCard} />
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: { flex: 1, gap: SPACING.xs },
  status: { flexDirection: 'row', marginTop: SPACING.xs },
})

export default SymptomList
