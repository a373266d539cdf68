import { createStore, type StoreApi } from 'zustand'
import * as NoticeRepository from '@/database/NoticeRepository'
import type { NewsItem, QrNotice } from '@/domain/notices/notice'
import type { StoreDependencies } from '@/runtime/dependencies'
import * as NoticeService from '@/services/NoticeService'
import { createSerialQueue } from '@/utils/createSerialQueue'
import { toFailureStatus, type RequestStatus } from './requestStatus'

export interface NoticeState {
  qrNotices: QrNotice[]
  news: NewsItem[]
  readIds: ReadonlySet<string>
  /** The result of the last `fetchNotices` that was not aborted. */
  fetchStatus: RequestStatus
  loadNotices(): Promise<void>
  /** Stores everything that the server has after the cursor. Resolves to false if it failed or was aborted. */
  fetchNotices(options?: NoticeService.FeedOptions): Promise<boolean>
  /** Passes each QR notice to `announce` once, also when several fetches overlap. */
  announceNewNotices(announce: (qrNotices: QrNotice[]) => Promise<void>): Promise<void>
  markRead(ids: string[]): Promise<void>
}

export type NoticeStore = StoreApi<NoticeState>

export const createNoticeStore = ({ apiClient, database }: StoreDependencies): NoticeStore => {
  const enqueueAnnouncement = createSerialQueue()

  return createStore((set, get) => ({
    qrNotices: [],
    news: [],
    readIds: new Set(),
    fetchStatus: 'idle',

    loadNotices: async () =>
      set({
        qrNotices: await NoticeRepository.listQrNotices(database),
        news: await NoticeRepository.listNews(database),
        readIds: new Set(await NoticeRepository.listReadIds(database)),
      }),

    fetchNotices: async (options) => {
      try {
        const cursor = await NoticeRepository.getCursor(database)
        const { qrNotices, news, hasMore } = await NoticeService.getNotices(apiClient, cursor, options)
        const hasItems = qrNotices.length > 0 || news.length > 0
        if (hasItems) {
          await NoticeRepository.savePage(database, qrNotices, news)
          await get().loadNotices()
        }
        set({ fetchStatus: 'ready' })
        // A server that ignores the cursor would otherwise be asked for the same page without end.
        const isRepeated =
          qrNotices.some(({ id }) => id === cursor.afterQrNoticeId) || news.some(({ id }) => id === cursor.afterNewsId)
        return hasMore && hasItems && !isRepeated ? get().fetchNotices({ signal: options?.signal }) : true
      } catch (error) {
        if (!options?.signal?.aborted) {
          set({ fetchStatus: toFailureStatus('Fetching notices', error) })
        }
        return false
      }
    },

    announceNewNotices: (announce) =>
      enqueueAnnouncement(async () => {
        const qrNotices = await NoticeRepository.listUnannouncedNotices(database)
        const ids = qrNotices.map(({ id }) => id)
        if (ids.length > 0) {
          await announce(qrNotices)
          await NoticeRepository.markAnnounced(database, ids)
        }
      }),

    markRead: async (ids) => {
      await NoticeRepository.markRead(database, ids)
      set({ readIds: new Set([...get().readIds, ...ids]) })
    },
  }))
}
