import { useEffect } from 'react'
import { useRuntime } from '@/context/RuntimeContext'
import { openDeepLink } from '.'

/** Opens incoming URLs and tapped notifications. Each source holds the URL that started the app until it is subscribed. */
export const useDeepLinks = (isNavigationReady: boolean): void => {
  const runtime = useRuntime()
  useEffect(() => {
    if (!isNavigationReady) {
      return undefined
    }
    const { incomingLinks, localNotifications } = runtime.dependencies
    const openUrl = (url: string): void => openDeepLink(url, runtime)
    const subscriptions = [incomingLinks.subscribeToUrls(openUrl), localNotifications.subscribeToTaps(openUrl)]
    return () => subscriptions.forEach((unsubscribe) => unsubscribe())
  }, [isNavigationReady, runtime])
}
