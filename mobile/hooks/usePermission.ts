import { useCallback, useEffect, useState } from 'react'
import type { Permission, PermissionStatus } from '@/adapters/permissions/Permission'
import { useStores } from '@/context/RuntimeContext'
import { subscribeToResume } from '@/stores/deviceStore'
import { runInBackground } from '@/utils/logError'

/**
 * Returns a permission's status, null until it is known, and the function that requests it.
 * The status is read again when the user returns from the system settings.
 */
export const usePermission = (permission: Permission): [PermissionStatus | null, () => Promise<PermissionStatus>] => {
  const { device } = useStores()
  const [status, setStatus] = useState<PermissionStatus | null>(null)

  useEffect(() => {
    // Android still reports `undetermined` after a first refusal, which must keep showing as denied.
    const applyStatus = (nextStatus: PermissionStatus): void =>
      setStatus((previous) => (previous === 'denied' && nextStatus === 'undetermined' ? previous : nextStatus))
    const readStatus = (): void => runInBackground('Reading a permission', permission.getStatus().then(applyStatus))
    readStatus()
    return subscribeToResume(device, readStatus)
  }, [device, permission])

  const requestAccess = useCallback(async () => {
    const nextStatus = await permission.requestAccess()
    setStatus(nextStatus)
    return nextStatus
  }, [permission])

  return [status, requestAccess]
}
