import * as Linking from 'expo-linking'
import type { IncomingLinks } from './IncomingLinks'

export const deviceIncomingLinks: IncomingLinks = {
  subscribeToUrls: (listener) => {
    const handleUrl = (url: string | null): void => {
      if (url) {
        // Android can mount the app again in the same process, which must not reopen a handled URL.
        Linking.clearInitialURL()
        listener(url)
      }
    }
    handleUrl(Linking.getLinkingURL())
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url))
    return () => subscription.remove()
  },
}
