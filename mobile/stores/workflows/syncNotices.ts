import { createAppLink } from '@/domain/links/appLinks'
import { listNotices, type QrNotice } from '@/domain/notices/notice'
import { formatNotice } from '@/lang/formatNotice'
import { joinCaption, LOCALES } from '@/lang/locale'
import type { Runtime } from '@/runtime/createRuntime'
import type { FeedOptions } from '@/services/NoticeService'
import { logError } from '@/utils/logError'

/** After a long time offline, only the newest notices raise a system notification. The bell holds them all. */
const MAX_NOTIFICATION_COUNT = 5

const showNotifications = async ({ dependencies, stores }: Runtime, qrNotices: QrNotice[]): Promise<void> => {
  const locale = LOCALES[stores.settings.getState().language]
  const url = createAppLink('notices')
  const channel = { id: 'qrNotices', name: locale.t('notices.channel') }
  const notices = listNotices({ vehicles: stores.garage.getState().vehicles, qrNotices })

  for (const notice of notices.slice(0, MAX_NOTIFICATION_COUNT).reverse()) {
    const { title, body } = formatNotice(locale, notice)
    // A closed app learns of a notice late, so the system's own timestamp would mislead.
    const sentTime = locale.formatDate(notice.occurredAt, 'd MMM, HH:mm')
    await dependencies.localNotifications
      .showNotification({ id: notice.id, title, body: joinCaption(body, sentTime), url, channel })
      .catch((error: unknown) => logError('Showing a QR notice', error))
  }
}

/** Fetches notices and raises a system notification for each new QR notice. Resolves to whether the fetch succeeded. */
export const syncNotices = async (runtime: Runtime, options?: FeedOptions): Promise<boolean> => {
  const { fetchNotices, announceNewNotices } = runtime.stores.notices.getState()
  const hasSucceeded = await fetchNotices(options)
  await announceNewNotices((qrNotices) => showNotifications(runtime, qrNotices)).catch((error: unknown) =>
    logError('Announcing QR notices', error),
  )
  return hasSucceeded
}
