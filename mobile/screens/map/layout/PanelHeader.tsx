import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import AppText from '@/components/AppText'
import type { IconName } from '@/components/Icon'
import IconBadge from '@/components/IconBadge'
import IconButton from '@/components/IconButton'
import { SPACING, type Tone } from '@/config/theme.config'
import { useLocale } from '@/hooks/useLocale'

interface PanelHeaderProps {
  icon: IconName
  tone?: Tone
  title: string
  subtitle?: string | null
  /** A sentence below the title. */
  message?: string
  onClose?: () => void
}

const PanelHeader = ({ icon, tone, title, subtitle, message, onClose }: PanelHeaderProps): ReactElement => {
  const { t } = useLocale()
  return (
    <View aria-live="polite" style={styles.header}>
      <View style={styles.row}>
        <IconBadge icon={icon} tone={tone} />
        <View style={styles.texts}>
          <AppText role="heading" variant="heading" numberOfLines={3}>
            {title}
          </AppText>
          {!!subtitle && (
            <AppText variant="caption" color="textSecondary">
              {subtitle}
            </AppText>
          )}
        </View>
        {onClose && <IconButton icon="close" label={t('common.close')} onPress={onClose} style={styles.close} />}
      </View>
      {!!message && <AppText color="textSecondary">{message}</AppText>}
    </View>
  )
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
  close: { marginHorizontal: -SPACING.sm },
})

export default PanelHeader
