import AsyncStorage from '@react-native-async-storage/async-storage'
import { createCoreDependencies } from '@/runtime/deviceDependencies/core'
import type { CoreDependencies } from '@/runtime/features/core'
import { getDevApiUrl } from '../devApiUrl'
import { browserSystemActions } from '../standIns/browserSystemActions'
import { fakeBilling } from '../standIns/fakeBilling'

/** `?serverPort=` in the page's address selects another local server, such as the one that the browser tests start. */
export const createBrowserCoreDependencies = (): CoreDependencies => {
  const serverPort = new URLSearchParams(location.search).get('serverPort') ?? undefined
  return {
    ...createCoreDependencies(getDevApiUrl(location.hostname, serverPort), fakeBilling),
    secureStorage: AsyncStorage,
    systemActions: browserSystemActions,
  }
}
