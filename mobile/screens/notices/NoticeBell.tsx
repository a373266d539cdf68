import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import AppText from '@/components/AppText'
import IconButton from '@/components/IconButton'
import { RADIUS, SPACING } from '@/config/theme.config'
import { useColors } from '@/hooks/useColors'
import { useLocale } from '@/hooks/useLocale'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useNotices } from './useNotices'

const MAX_BADGE_COUNT = 99

const NoticeBell = (): ReactElement => {
  const colors = useColors()
  const { t } = useLocale()
  const navigation = useAppNavigation()
  const count = useNotices().unreadIds.length

  return (
    <View>
      <IconButton
        icon="bell-outline"
        label={count > 0 ? `${t('notices.title')}, ${t('notices.unreadCount', { count })}` : t('notices.title')}
        color="onAppBar"
        onPress={() => navigation.navigate('Notices')}
      />
      {count > 0 && (
        <View aria-hidden style={[styles.badge, { backgroundColor: colors.info, borderColor: colors.onPrimary }]}>
          <AppText variant="captionStrong" color="onPrimary" maxFontSizeMultiplier={1.2} style={styles.count}>
            {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
          </AppText>
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 2,
    right: 1,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    pointerEvents: 'none',
  },
  count: { fontSize: 12, lineHeight: 17 },
})

export default NoticeBell
