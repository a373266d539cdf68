import NetInfo from '@react-native-community/netinfo'
import { createStore } from 'zustand'
import type { Connectivity } from './Connectivity'

export const createDeviceConnectivity = (): Connectivity => {
  // NetInfo's reachability probe would contact a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false })

  const onlineState = createStore<boolean>(() => true)
  NetInfo.addEventListener(({ isConnected }) => onlineState.setState(isConnected !== false))

  return {
    isOnline: onlineState.getState,
    subscribeToChanges: (listener) => onlineState.subscribe((isOnline) => listener(isOnline)),
  }
}
