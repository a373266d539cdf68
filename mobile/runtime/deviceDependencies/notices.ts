import type { NoticesDependencies } from '../features/notices'

export const createNoticesDependencies = (): NoticesDependencies => ({})
