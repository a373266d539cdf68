import type { ShareTarget } from '@/adapters/links/ShareTarget'
import { createControls } from '../createControls'

/** Setting `pendingText` shares it with the app. A value that is set before startup is the share that started the app. */
export const shareControls = createControls('shares', { pendingText: null as string | null })

export const SAMPLE_SHORT_LINK = 'https://maps.app.goo.gl/SampleShortLink'

export const simulatedShareTarget: ShareTarget = {
  subscribeToShares: (listener) => {
    const sharePendingText = (): void => {
      const { pendingText } = shareControls.getState()
      if (pendingText) {
        shareControls.setState({ pendingText: null })
        listener(pendingText)
      }
    }
    sharePendingText()
    return shareControls.subscribe(sharePendingText)
  },
  loadExtensionShare: () => undefined,
}

/** A browser hides the redirects of other origins, so only the sample link expands. */
export const simulateRedirect = async (url: string): Promise<string | null> =>
  url === SAMPLE_SHORT_LINK ? 'https://maps.google.com/?q=42.27728,42.70431' : null
