import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { RADIUS, SPACING, type Tone } from '@/config/theme.config'
import { useColors } from '@/hooks/useColors'
import AppText from './AppText'
import Icon, { type IconName } from './Icon'
import TextButton, { type TextButtonProps } from './TextButton'

interface BannerProps {
  message: string
  tone: Tone
  icon?: IconName
  action?: TextButtonProps
}

const TONE_ICONS: Record<Tone, IconName> = {
  primary: 'information-outline',
  info: 'information-outline',
  neutral: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
}

const Banner = ({ message, tone, icon = TONE_ICONS[tone], action }: BannerProps): ReactElement => {
  const colors = useColors()
  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon} color={tone} size={20} />
      <View style={styles.content}>
        <AppText variant="caption" color={tone}>
          {message}
        </AppText>
        {action && (
          <View style={styles.action}>
            <TextButton color={tone} {...action} />
          </View>
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
  },
  content: { flex: 1 },
  action: { flexDirection: 'row', marginTop: -SPACING.xs, marginBottom: -10 },
})

export default Banner
