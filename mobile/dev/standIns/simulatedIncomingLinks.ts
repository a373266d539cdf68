import type { IncomingLinks } from '@/adapters/links/IncomingLinks'
import { createControls } from '../createControls'

/** Setting `pendingUrl` opens it in the app. A value that is set before startup is the URL that started the app. */
export const linkControls = createControls('links', { pendingUrl: null as string | null })

export const simulatedIncomingLinks: IncomingLinks = {
  subscribeToUrls: (listener) => {
    const openPendingUrl = (): void => {
      const { pendingUrl } = linkControls.getState()
      if (pendingUrl) {
        linkControls.setState({ pendingUrl: null })
        listener(pendingUrl)
      }
    }
    openPendingUrl()
    return linkControls.subscribe(openPendingUrl)
  },
}
