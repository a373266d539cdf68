import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import AppText from '@/components/AppText'
import Icon, { type IconName } from '@/components/Icon'
import { RADIUS, SPACING, TOUCH_TARGET } from '@/config/theme.config'
import { useColors } from '@/hooks/useColors'
import { useFloatingSurface } from '@/components/map/useFloatingSurface'

interface NoticePillProps {
  icon: IconName
  label: string
  isWarning?: boolean
}

const NoticePill = ({ icon, label, isWarning }: NoticePillProps): ReactElement => {
  const colors = useColors()
  const surface = useFloatingSurface()
  const color = isWarning ? 'onRoadSign' : 'text'
  return (
    <View style={[styles.pill, surface, isWarning && { backgroundColor: colors.roadSignWarning }]}>
      <Icon name={icon} size={22} color={color} />
      <AppText variant={isWarning ? 'bodyStrong' : 'captionStrong'} color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.sheet,
  },
  label: { flexShrink: 1 },
})

export default NoticePill
