import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { RADIUS, SPACING, type Tone } from '@/config/theme.config'
import { useColors } from '@/hooks/useColors'
import AppText from './AppText'
import Icon, { type IconName } from './Icon'

export interface StatusChipProps {
  label: string
  tone: Tone
  icon?: IconName
}

const StatusChip = ({ label, tone, icon }: StatusChipProps): ReactElement => {
  const colors = useColors()
  return (
    <View style={[styles.chip, { backgroundColor: colors[`${tone}Tint`] }]}>
      {icon && <Icon name={icon} color={tone} size={15} />}
      <AppText variant="captionStrong" color={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
  },
  label: { flexShrink: 1 },
})

export default StatusChip
