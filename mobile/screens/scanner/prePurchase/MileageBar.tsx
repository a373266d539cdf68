import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import AppText from '@/components/AppText'
import { RADIUS, SPACING, type ColorName } from '@/config/theme.config'
import { useColors } from '@/hooks/useColors'

interface MileageBarProps {
  label: string
  value: string
  /** From 0 to 1. */
  fraction: number
  color: ColorName
}

const MileageBar = ({ label, value, fraction, color }: MileageBarProps): ReactElement => {
  const colors = useColors()
  return (
    <View>
      <View style={styles.labels}>
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
        <AppText variant="captionStrong">{value}</AppText>
      </View>
      <View style={[styles.bar, { backgroundColor: colors.surfaceMuted }]}>
        <View style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: colors[color] }]} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: SPACING.xs },
  bar: { height: 10, borderRadius: RADIUS.pill },
})

export default MileageBar
