import type { NoticesDependencies } from '@/runtime/features/notices'

export const createBrowserNoticesDependencies = (): NoticesDependencies => ({})
