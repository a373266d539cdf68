import type { Reminder } from '../deadlines/reminders'
import type { QrCard } from '../qrCard/qrCard'
import type { Language } from '../settings/settings'
import type { Vehicle } from '../vehicle/vehicle'

export const QR_NOTICE_REASONS = ['blocking', 'lightsOn', 'windowOpen', 'alarm', 'towing', 'damage'] as const
export type QrNoticeReason = (typeof QR_NOTICE_REASONS)[number]

export interface QrNotice {
  id: string
  vehicleId: string
  reason: QrNoticeReason
  /** ISO 8601 instant. */
  sentAt: string
}

export interface NewsItem {
  id: string
  texts: Record<Language, { title: string; body: string }>
  /** ISO 8601 instant. */
  publishedAt: string
}

/** The last id received of each list. */
export interface NoticeCursor {
  afterQrNoticeId: string | null
  afterNewsId: string | null
}

/** An entry under the bell. It holds no text, so it is shown in whichever language is current. */
export type Notice = { id: string; occurredAt: string } & (
  | { kind: 'qr'; reason: QrNoticeReason; vehicle: Vehicle }
  | { kind: 'unlinkedCard'; vehicle: Vehicle }
  | { kind: 'reminder'; reminder: Reminder }
  | { kind: 'news'; texts: NewsItem['texts'] }
)

interface NoticeSources {
  vehicles: Vehicle[]
  qrNotices?: QrNotice[]
  cards?: QrCard[]
  dueReminders?: Reminder[]
  news?: NewsItem[]
}

/** Every instant is in UTC, so text order is time order. */
const compareNewestFirst = (left: Notice, right: Notice): number => {
  if (left.occurredAt === right.occurredAt) {
    return 0
  }
  return left.occurredAt > right.occurredAt ? -1 : 1
}

/** Lists the newest first. Omits what belongs to a vehicle that is not in `vehicles`. */
export const listNotices = ({
  vehicles,
  qrNotices = [],
  cards = [],
  dueReminders = [],
  news = [],
}: NoticeSources): Notice[] => {
  const vehiclesById = new Map(vehicles.map((vehicle) => [vehicle.id, vehicle]))
  const notices: Notice[] = []

  for (const { id, vehicleId, reason, sentAt } of qrNotices) {
    const vehicle = vehiclesById.get(vehicleId)
    if (vehicle) {
      notices.push({ kind: 'qr', id, occurredAt: sentAt, reason, vehicle })
    }
  }
  for (const { vehicleId, status, updatedAt } of cards) {
    const vehicle = vehiclesById.get(vehicleId)
    if (vehicle && status === 'unlinked') {
      notices.push({ kind: 'unlinkedCard', id: `unlinked_${vehicleId}_${updatedAt}`, occurredAt: updatedAt, vehicle })
    }
  }
  for (const reminder of dueReminders) {
    notices.push({ kind: 'reminder', id: reminder.id, occurredAt: reminder.fireAt, reminder })
  }
  for (const { id, texts, publishedAt } of news) {
    notices.push({ kind: 'news', id, occurredAt: publishedAt, texts })
  }
  return notices.sort(compareNewestFirst)
}
