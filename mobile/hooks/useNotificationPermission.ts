import type { PermissionStatus } from '@/adapters/permissions/Permission'
import { useRuntime } from '@/context/RuntimeContext'
import { reconcileReminders } from '@/stores/workflows/reconcileReminders'
import { useAsyncAction } from './useAsyncAction'
import { usePermission } from './usePermission'

interface NotificationPermission {
  /** Null until it is known. */
  status: PermissionStatus | null
  /** Shows the system dialog if it can still be shown, then schedules the reminders. */
  requestPermission: () => Promise<PermissionStatus>
  /** A button's action: the system dialog while it can be shown, else the system settings. */
  changePermission: () => void
}

export const useNotificationPermission = (): NotificationPermission => {
  const runtime = useRuntime()
  const { localNotifications, systemActions } = runtime.dependencies
  const [status, requestAccess] = usePermission(localNotifications.permission)

  const requestPermission = async (): Promise<PermissionStatus> => {
    const nextStatus = await requestAccess()
    await reconcileReminders(runtime)
    return nextStatus
  }
  const [changePermission] = useAsyncAction(
    () => (status === 'undetermined' ? requestPermission() : systemActions.openAppSettings()),
    'common.actionFailed',
  )

  return { status, requestPermission, changePermission }
}
