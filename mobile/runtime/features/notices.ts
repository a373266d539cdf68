import type { PeriodicTask } from '@/adapters/periodicTask/PeriodicTask'
import type { Printer } from '@/adapters/printer/Printer'
import { createNoticeStore, type NoticeStore } from '@/stores/noticeStore'
import { createQrCardStore, type QrCardStore } from '@/stores/qrCardStore'
import { startNoticeSync } from '@/stores/workflows/startNoticeSync'
import { syncNotices } from '@/stores/workflows/syncNotices'
import type { Feature } from '../Feature'
import { garageFeature } from './garage'

export interface NoticesDependencies {
  noticeTask: PeriodicTask
  printer: Printer
}

export interface NoticesStores {
  notices: NoticeStore
  qrCards: QrCardStore
}

export const noticesFeature: Feature<NoticesStores> = {
  createStores: (dependencies) => ({
    notices: createNoticeStore(dependencies),
    qrCards: createQrCardStore(dependencies),
  }),

  loadStores: ({ notices, qrCards }) => Promise.all([notices.getState().loadNotices(), qrCards.getState().loadCards()]),

  requiredFeatures: [garageFeature],

  startEffects: startNoticeSync,

  registerHeadlessTasks: (runtime) =>
    runtime.dependencies.noticeTask.defineTask(async () => {
      await runtime.ensureStarted()
      const [hasSucceeded] = await Promise.all([syncNotices(runtime), runtime.stores.qrCards.getState().syncCards()])
      return hasSucceeded
    }),
}
