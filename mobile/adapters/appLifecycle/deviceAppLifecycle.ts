import { AppState } from 'react-native'
import type { AppLifecycle } from './AppLifecycle'

export const deviceAppLifecycle: AppLifecycle = {
  isForeground: () => AppState.currentState !== 'background',
  subscribeToChanges: (listener) => {
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS reports `inactive` under a system dialog, while the app is still visible.
      if (state !== 'inactive') {
        listener(state === 'active')
      }
    })
    return () => subscription.remove()
  },
}
