import { useRef, useState } from 'react'
import { showToast } from '@/components/ToastHost'
import type { MessageKey } from '@/lang/i18n'
import { logError } from '@/utils/logError'
import { useLocale } from './useLocale'

/**
 * Wraps a button's action. A call is ignored while the previous one runs, and a rejection shows `failureKey`.
 * Returns the wrapped action and whether it is running.
 */
export const useAsyncAction = <Arguments extends unknown[]>(
  action: (...values: Arguments) => Promise<unknown>,
  failureKey: MessageKey = 'common.saveFailed',
): [(...values: Arguments) => Promise<void>, boolean] => {
  const { t } = useLocale()
  const [isRunning, setIsRunning] = useState(false)
  // State changes only on the next render, which is too late for the second tap of a double tap.
  const isRunningRef = useRef(false)

  const runAction = async (...values: Arguments): Promise<void> => {
    if (isRunningRef.current) {
      return
    }
    isRunningRef.current = true
    setIsRunning(true)
    try {
      await action(...values)
    } catch (error) {
      logError(`The action reported as ${failureKey}`, error)
      showToast('danger', t(failureKey))
    } finally {
      isRunningRef.current = false
      setIsRunning(false)
    }
  }

  return [runAction, isRunning]
}
