import { useDependencies } from '@/context/RuntimeContext'
import { useAsyncAction } from './useAsyncAction'

/** Returns the action that opens the app's page in the system settings. */
export const useOpenAppSettings = (): (() => void) => {
  const { systemActions } = useDependencies()
  const [openAppSettings] = useAsyncAction(() => systemActions.openAppSettings(), 'common.actionFailed')
  return openAppSettings
}
