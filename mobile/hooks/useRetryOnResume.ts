import { useEffect } from 'react'
import { useStores } from '@/context/RuntimeContext'
import { subscribeToResume } from '@/stores/deviceStore'
import { isFailureStatus, type RequestStatus } from '@/stores/requestStatus'

/** While `status` is a failure, calls `retry` when the connection returns or the app comes to the foreground. */
export const useRetryOnResume = (status: RequestStatus, retry: () => void): void => {
  const { device } = useStores()
  useEffect(() => (isFailureStatus(status) ? subscribeToResume(device, retry) : undefined), [device, status, retry])
}
