import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { SPACING } from '@/config/theme.config'
import { useColors } from '@/hooks/useColors'
import AppText from '../AppText'
import Card from '../Card'
import CostRow, { type CostPart } from './CostRow'

interface CostCardProps {
  label: string
  totalText: string
  parts: CostPart[]
}

/** A total, a bar of its parts' shares, and a row for each part. */
const CostCard = ({ label, totalText, parts }: CostCardProps): ReactElement => {
  const colors = useColors()
  return (
    <Card style={styles.card}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="figure" aria-live="polite">
        {totalText}
      </AppText>
      <View style={styles.bar}>
        {parts
          .filter(({ amount }) => amount > 0)
          .map((part) => (
            <View
              key={part.color}
              style={[styles.segment, { flexGrow: part.amount, backgroundColor: colors[part.color] }]}
            />
          ))}
      </View>
      {parts.map((part) => (
        <CostRow key={part.color} {...part} />
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.sm },
  bar: { height: 10, flexDirection: 'row', gap: 3, marginVertical: SPACING.sm },
  segment: { minWidth: 10, borderRadius: 5 },
})

export default CostCard
