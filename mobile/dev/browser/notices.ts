import type { NoticesDependencies } from '@/runtime/features/notices'
import { browserPrinter } from '../standIns/browserPrinter'

export const createBrowserNoticesDependencies = (): NoticesDependencies => ({
  // A closed page runs nothing.
  noticeTask: { defineTask: () => undefined, setScheduled: async () => undefined },
  printer: browserPrinter,
})
