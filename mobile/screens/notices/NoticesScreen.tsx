import { useEffect, type ReactElement } from 'react'
import { useStore } from 'zustand'
import Banner from '@/components/Banner'
import CardList from '@/components/layout/CardList'
import ScreenFrame from '@/components/layout/ScreenFrame'
import SectionHeader from '@/components/SectionHeader'
import SkeletonCard from '@/components/states/SkeletonCard'
import StateCard from '@/components/states/StateCard'
import { useRuntime } from '@/context/RuntimeContext'
import { useAsyncAction } from '@/hooks/useAsyncAction'
import { useLocale } from '@/hooks/useLocale'
import { openTab } from '@/navigation/links/DeepLink'
import { syncNotices } from '@/stores/workflows/syncNotices'
import NoticeCard from './NoticeCard'
import { useNotices } from './useNotices'

const NoticesScreen = (): ReactElement => {
  const { t } = useLocale()
  const runtime = useRuntime()
  const { fetchStatus, markRead } = useStore(runtime.stores.notices)
  const { notices, unreadIds } = useNotices()
  const [markAllRead] = useAsyncAction(() => markRead(unreadIds))
  const [retrySync, isRetrying] = useAsyncAction(() => syncNotices(runtime))
  const isLoading = fetchStatus === 'idle'
  const hasUnread = unreadIds.length > 0

  useEffect(() => void syncNotices(runtime), [runtime])

  const header = (
    <>
      {fetchStatus === 'offline' && <Banner tone="info" icon="cloud-off-outline" message={t('notices.offline')} />}
      {fetchStatus === 'failed' && (
        <Banner
          tone="warning"
          message={t('notices.failed')}
          action={{ label: t('common.tryAgain'), isDisabled: isRetrying, onPress: retrySync }}
        />
      )}
      {notices.length > 0 && (
        <SectionHeader
          title={hasUnread ? t('notices.unreadCount', { count: unreadIds.length }) : t('notices.allRead')}
          action={hasUnread ? { label: t('notices.markAllRead'), onPress: markAllRead } : undefined}
        />
      )}
      {notices.length === 0 && isLoading && <SkeletonCard />}
      {notices.length === 0 && !isLoading && (
        <StateCard
          icon="bell-check-outline"
          title={t('notices.emptyTitle')}
          message={t('notices.emptyMessage')}
          action={{
            label: t('notices.setReminder'),
            icon: 'calendar-plus',
            variant: 'outlined',
            onPress: () => openTab('Calendar'),
          }}
        />
      )}
    </>
  )

  return (
    <ScreenFrame title={t('notices.title')}>
      <CardList
        data={notices}
        keyExtractor={({ id }) => id}
        renderCard={(notice) => <NoticeCard notice={notice} />}
        header={header}
        onRefresh={retrySync}
      />
    </ScreenFrame>
  )
}

export default NoticesScreen
