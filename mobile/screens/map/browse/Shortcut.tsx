import type { ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import AppText from '@/components/AppText'
import Icon, { type IconName } from '@/components/Icon'
import Touchable from '@/components/Touchable'
import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/config/theme.config'
import { useColors } from '@/hooks/useColors'

interface ShortcutProps {
  icon: IconName
  label: string
  caption?: string | null
  /** A saved place is filled; an action is tinted. */
  isFilled?: boolean
  onPress: () => void
  onLongPress?: () => void
}

const WIDTH = 84

const Shortcut = ({ icon, label, caption, isFilled, ...handlers }: ShortcutProps): ReactElement => {
  const colors = useColors()
  const { fontScale } = useWindowDimensions()
  return (
    <Touchable {...handlers} style={[styles.shortcut, { width: WIDTH * Math.max(1, fontScale) }]}>
      <View style={[styles.circle, { backgroundColor: isFilled ? colors.primary : colors.primaryTint }]}>
        <Icon name={icon} size={26} color={isFilled ? 'onPrimary' : 'primary'} />
      </View>
      <AppText variant="captionStrong" numberOfLines={1}>
        {label}
      </AppText>
      {!!caption && (
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {caption}
        </AppText>
      )}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  shortcut: { alignItems: 'center' },
  circle: {
    width: CONTROL_HEIGHT,
    height: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
})

export default Shortcut
