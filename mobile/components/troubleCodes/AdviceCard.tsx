import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import AppText from '@/components/AppText'
import Card from '@/components/Card'
import Icon, { type IconName } from '@/components/Icon'
import { SPACING, type Tone } from '@/config/theme.config'
import { useColors } from '@/hooks/useColors'

interface AdviceCardProps {
  tone: Tone
  icon: IconName
  title: string
  message: string
  mechanicName?: string
}

const AdviceCard = ({ tone, icon, title, message, mechanicName }: AdviceCardProps): ReactElement => {
  const colors = useColors()
  return (
    <Card style={[styles.card, { backgroundColor: colors[`${tone}Tint`] }]}>
      <View style={styles.row}>
        <Icon name={icon} color={tone} size={36} />
        <AppText role="heading" variant="title" color={tone} style={styles.text}>
          {title}
        </AppText>
      </View>
      <AppText>{message}</AppText>
      {!!mechanicName && (
        <View style={styles.row}>
          <Icon name="account-wrench-outline" color={tone} size={20} />
          <AppText variant="captionStrong" color={tone} style={styles.text}>
            {mechanicName}
          </AppText>
        </View>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
})

export default AdviceCard
