import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import type { Tone } from '@/config/theme.config'
import { useColors } from '@/hooks/useColors'
import Icon, { type IconName } from './Icon'

interface IconBadgeProps {
  icon: IconName
  tone?: Tone
  isLarge?: boolean
}

const IconBadge = ({ icon, tone = 'primary', isLarge }: IconBadgeProps): ReactElement => {
  const colors = useColors()
  return (
    <View style={[styles.badge, isLarge && styles.large, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon} color={tone} size={isLarge ? 36 : 24} />
    </View>
  )
}

const styles = StyleSheet.create({
  badge: { width: 40, height: 40, borderRadius: 12, alignItems: 'center', justifyContent: 'center' },
  large: { width: 72, height: 72, borderRadius: 36 },
})

export default IconBadge
