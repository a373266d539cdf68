import { createDevicePeriodicTask } from '@/adapters/periodicTask/createDevicePeriodicTask'
import { devicePrinter } from '@/adapters/printer/devicePrinter'
import type { NoticesDependencies } from '../features/notices'

export const createNoticesDependencies = (): NoticesDependencies => ({
  noticeTask: createDevicePeriodicTask('sync-notices'),
  printer: devicePrinter,
})
