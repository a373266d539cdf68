import type { IconName } from '@/components/Icon'
import { DEADLINE_ICONS } from '@/config/deadlineStyles.config'
import type { Tone } from '@/config/theme.config'
import type { Notice, QrNoticeReason } from '@/domain/notices/notice'

interface NoticeBadge {
  icon: IconName
  tone: Tone
}

const BADGES: Record<QrNoticeReason | 'unlinkedCard' | 'news', NoticeBadge> = {
  blocking: { icon: 'car-multiple', tone: 'primary' },
  lightsOn: { icon: 'car-light-high', tone: 'primary' },
  windowOpen: { icon: 'car-door', tone: 'primary' },
  alarm: { icon: 'bell-ring-outline', tone: 'danger' },
  towing: { icon: 'tow-truck', tone: 'danger' },
  damage: { icon: 'alert-outline', tone: 'danger' },
  unlinkedCard: { icon: 'qrcode-remove', tone: 'danger' },
  news: { icon: 'bullhorn-outline', tone: 'info' },
}

export const getNoticeBadge = (notice: Notice): NoticeBadge => {
  if (notice.kind === 'reminder') {
    return { icon: DEADLINE_ICONS[notice.reminder.deadline.type], tone: 'warning' }
  }
  return BADGES[notice.kind === 'qr' ? notice.reason : notice.kind]
}
