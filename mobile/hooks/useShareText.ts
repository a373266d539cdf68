import { useDependencies } from '@/context/RuntimeContext'
import { useAsyncAction } from './useAsyncAction'

/** Returns the action that opens the system's share sheet with a text. */
export const useShareText = (): ((text: string) => void) => {
  const { systemActions } = useDependencies()
  const [shareText] = useAsyncAction((text: string) => systemActions.shareText(text), 'common.actionFailed')
  return shareText
}
