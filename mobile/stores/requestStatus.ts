import { ApiError } from '@/services/ApiError'
import { logError } from '@/utils/logError'

/** `offline`: the server could not be reached. `failed`: any other failure. */
export type FailureStatus = 'offline' | 'failed'
export type RequestStatus = 'idle' | 'loading' | 'ready' | FailureStatus

export const isFailureStatus = (status: RequestStatus): status is FailureStatus =>
  status === 'offline' || status === 'failed'

/** Classifies the error of a request, and logs it unless it is a missing connection. */
export const toFailureStatus = (operation: string, error: unknown): FailureStatus => {
  if (error instanceof ApiError && error.failure === 'connection') {
    return 'offline'
  }
  logError(operation, error)
  return 'failed'
}
