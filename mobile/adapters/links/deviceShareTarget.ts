import { getShareExtensionKey, parseShareIntent, ShareIntentModule } from 'expo-share-intent'
import { Platform } from 'react-native'
import { logError, runInBackground } from '@/utils/logError'
import type { ShareTarget } from './ShareTarget'

const requestShare = (url: string): void =>
  runInBackground('Reading a share', Promise.resolve(ShareIntentModule?.getShareIntent(url)))

export const deviceShareTarget: ShareTarget = {
  subscribeToShares: (listener) => {
    const subscriptions = [
      ShareIntentModule?.addListener('onChange', ({ value }) => {
        const { text } = parseShareIntent(value, {})
        void ShareIntentModule?.clearShareIntent(getShareExtensionKey())
        if (text) {
          listener(text)
        }
      }),
      ShareIntentModule?.addListener('onError', ({ value }) => logError('Receiving a share', value)),
    ]
    if (Platform.OS === 'android') {
      requestShare('')
    }
    return () => subscriptions.forEach((subscription) => subscription?.remove())
  },

  loadExtensionShare: requestShare,
}
