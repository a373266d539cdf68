import type { Connectivity } from '@/adapters/connectivity/Connectivity'
import { createControls } from '../createControls'

export const connectionControls = createControls('connection', { isEnabled: true })

export const createSwitchableConnectivity = (connectivity: Connectivity): Connectivity => {
  const isOnline = (): boolean => connectionControls.getState().isEnabled && connectivity.isOnline()
  return {
    isOnline,
    subscribeToChanges: (listener) => {
      const notifyListener = (): void => listener(isOnline())
      const subscriptions = [
        connectivity.subscribeToChanges(notifyListener),
        connectionControls.subscribe(notifyListener),
      ]
      return () => subscriptions.forEach((unsubscribe) => unsubscribe())
    },
  }
}
