import type { ReactElement } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import AppText from '@/components/AppText'
import Icon from '@/components/Icon'
import { RADIUS, SPACING } from '@/config/theme.config'
import { useColors } from '@/hooks/useColors'

interface StepRowProps {
  stepNumber: number
  label: string
  isActive?: boolean
  isDone?: boolean
}

const StepRow = ({ stepNumber, label, isActive, isDone }: StepRowProps): ReactElement => {
  const colors = useColors()
  return (
    <View style={styles.row}>
      <View style={[styles.marker, { backgroundColor: isDone ? colors.successTint : colors.primaryTint }]}>
        {isDone && <Icon name="check" color="success" size={18} />}
        {isActive && <ActivityIndicator aria-hidden color={colors.primary} />}
        {!isDone && !isActive && (
          <AppText variant="captionStrong" color="primary">
            {stepNumber}
          </AppText>
        )}
      </View>
      <AppText variant={isActive ? 'bodyStrong' : 'body'} style={styles.label}>
        {label}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  marker: { minWidth: 32, minHeight: 32, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  label: { flex: 1 },
})

export default StepRow
