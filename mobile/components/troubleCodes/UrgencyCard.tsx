import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { SPACING } from '@/config/theme.config'
import type { Urgency } from '@/domain/troubleCodes/troubleCode'
import { useColors } from '@/hooks/useColors'
import AppText from '../AppText'
import Card from '../Card'
import Icon from '../Icon'
import { URGENCY_STYLES } from './urgencyStyles'

interface UrgencyCardProps {
  urgency: Urgency
  title: string
  message: string
}

const UrgencyCard = ({ urgency, title, message }: UrgencyCardProps): ReactElement => {
  const colors = useColors()
  const { icon, tone } = URGENCY_STYLES[urgency]
  return (
    <Card style={[styles.card, { backgroundColor: colors[`${tone}Tint`] }]}>
      <View style={styles.header}>
        <Icon name={icon} color={tone} size={28} />
        <AppText role="heading" variant="heading" color={tone} style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText>{message}</AppText>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
})

export default UrgencyCard
