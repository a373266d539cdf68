import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import AppText from '@/components/AppText'
import Card from '@/components/Card'
import IconBadge from '@/components/IconBadge'
import Touchable from '@/components/Touchable'
import { RADIUS, SPACING, TOUCH_TARGET } from '@/config/theme.config'
import { useRuntime } from '@/context/RuntimeContext'
import type { Notice } from '@/domain/notices/notice'
import { useAsyncAction } from '@/hooks/useAsyncAction'
import { useColors } from '@/hooks/useColors'
import { useLocale } from '@/hooks/useLocale'
import { useNow } from '@/hooks/useNow'
import { formatNotice } from '@/lang/formatNotice'
import { openDeepLink } from '@/navigation/links'
import { getNoticeBadge } from './getNoticeBadge'

interface NoticeCardProps {
  notice: Notice
}

const NoticeCard = ({ notice }: NoticeCardProps): ReactElement => {
  const colors = useColors()
  const locale = useLocale()
  const now = useNow()
  const runtime = useRuntime()
  const isUnread = useStore(runtime.stores.notices, (state) => !state.readIds.has(notice.id))
  const [markRead] = useAsyncAction(() => runtime.stores.notices.getState().markRead([notice.id]))
  const { title, body, url } = formatNotice(locale, notice)

  const openNotice = (): void => {
    void markRead()
    if (url) {
      openDeepLink(url, runtime)
    }
  }

  return (
    <View>
      <Card onPress={url || isUnread ? openNotice : undefined} style={styles.card}>
        <IconBadge {...getNoticeBadge(notice)} />
        <View style={styles.texts}>
          <AppText variant={isUnread ? 'bodyStrong' : 'body'}>{title}</AppText>
          <AppText variant="caption" color={isUnread ? 'text' : 'textSecondary'}>
            {body}
          </AppText>
          <AppText variant="caption" color={isUnread ? 'info' : 'textSecondary'}>
            {locale.formatRecentTime(notice.occurredAt, now)}
          </AppText>
        </View>
      </Card>
      {isUnread && (
        <Touchable aria-label={locale.t('notices.markRead', { title })} onPress={markRead} style={styles.markRead}>
          <View style={[styles.unreadDot, { backgroundColor: colors.info, borderColor: colors.surface }]} />
        </Touchable>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.md },
  texts: { flex: 1, gap: 2 },
  markRead: { position: 'absolute', width: TOUCH_TARGET, height: TOUCH_TARGET, padding: SPACING.sm },
  unreadDot: { width: 16, height: 16, borderRadius: RADIUS.pill, borderWidth: 2 },
})

export default NoticeCard
