import { createStore, type StoreApi } from 'zustand'
import type { StoreDependencies } from '@/runtime/dependencies'

export interface DeviceState {
  isOnline: boolean
  isForeground: boolean
  /** Advances about once a minute, for texts such as "today" and "in 7 days". */
  now: Date
}

export type DeviceStore = StoreApi<DeviceState>

export const createDeviceStore = ({ connectivity, appLifecycle, clock }: StoreDependencies): DeviceStore =>
  createStore((set) => {
    connectivity.subscribeToChanges((isOnline) => set({ isOnline }))
    appLifecycle.subscribeToChanges((isForeground) => set({ isForeground, now: clock.getNow() }))
    clock.subscribeToTicks(() => set({ now: clock.getNow() }))

    return { isOnline: connectivity.isOnline(), isForeground: appLifecycle.isForeground(), now: clock.getNow() }
  })

/** Calls `listener` when the app returns to the foreground or the connection returns. */
export const subscribeToResume = (device: DeviceStore, listener: () => void): (() => void) =>
  device.subscribe((state, previous) => {
    if ((state.isForeground && !previous.isForeground) || (state.isOnline && !previous.isOnline)) {
      listener()
    }
  })
