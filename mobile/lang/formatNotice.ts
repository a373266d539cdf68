import { createAppLink } from '@/domain/links/appLinks'
import type { Notice } from '@/domain/notices/notice'
import { getVehicleName } from '@/domain/vehicle/vehicle'
import { formatReminder } from './formatReminder'
import type { Locale } from './locale'

interface NoticeMessage {
  title: string
  body: string
  /** Opens the subject of the notice. News has none. */
  url?: string
}

export const formatNotice = (locale: Locale, notice: Notice): NoticeMessage => {
  if (notice.kind === 'reminder') {
    return formatReminder(locale, notice.reminder)
  }
  if (notice.kind === 'news') {
    return notice.texts[locale.language]
  }
  return {
    title: locale.t(notice.kind === 'qr' ? `notices.${notice.reason}` : 'qrCard.unlinkedTitle'),
    body: getVehicleName(notice.vehicle),
    url: createAppLink(`qr-card/${notice.vehicle.id}`),
  }
}
