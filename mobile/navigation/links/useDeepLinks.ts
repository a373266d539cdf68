import { useEffect } from 'react'
import { useRuntime } from '@/context/RuntimeContext'
import { openDeepLink } from '.'
import { openSharedText } from './destinationsLinks'

/** Opens incoming URLs, tapped notifications and shares. Each source holds what started the app until it is subscribed. */
export const useDeepLinks = (isNavigationReady: boolean): void => {
  const runtime = useRuntime()
  useEffect(() => {
    if (!isNavigationReady) {
      return undefined
    }
    const { incomingLinks, localNotifications, shareTarget } = runtime.dependencies
    const openUrl = (url: string): void => openDeepLink(url, runtime)
    const subscriptions = [
      incomingLinks.subscribeToUrls(openUrl),
      localNotifications.subscribeToTaps(openUrl),
      shareTarget.subscribeToShares(openSharedText),
    ]
    return () => subscriptions.forEach((unsubscribe) => unsubscribe())
  }, [isNavigationReady, runtime])
}
