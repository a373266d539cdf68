import type { IconName } from '@/components/Icon'
import type { Tone } from '@/config/theme.config'
import type { Notice, QrNoticeReason } from '@/domain/notices/notice'

interface NoticeBadge {
  icon: IconName
  tone: Tone
}

const BADGES: Record<QrNoticeReason | Exclude<Notice['kind'], 'qr'>, NoticeBadge> = {
  blocking: { icon: 'car-multiple', tone: 'primary' },
  lightsOn: { icon: 'car-light-high', tone: 'primary' },
  windowOpen: { icon: 'car-door', tone: 'primary' },
  alarm: { icon: 'bell-ring-outline', tone: 'danger' },
  towing: { icon: 'tow-truck', tone: 'danger' },
  damage: { icon: 'alert-outline', tone: 'danger' },
  unlinkedCard: { icon: 'qrcode-remove', tone: 'danger' },
  reminder: { icon: 'calendar-clock-outline', tone: 'warning' },
  news: { icon: 'bullhorn-outline', tone: 'info' },
}

export const getNoticeBadge = (notice: Notice): NoticeBadge =>
  BADGES[notice.kind === 'qr' ? notice.reason : notice.kind]
