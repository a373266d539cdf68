import AsyncStorage from '@react-native-async-storage/async-storage'
import { createStore, type StoreApi } from 'zustand'

const controlsByName = new Map<string, StoreApi<object>>()
const pendingLoads: Promise<void>[] = []

/** Creates a persisted store that the developer panel and the browser tests write and a stand-in reads. */
export const createControls = <State extends object>(name: string, initialState: State): StoreApi<State> => {
  const storageKey = `dev.${name}`
  const controls = createStore(() => initialState)
  controlsByName.set(name, controls)
  pendingLoads.push(
    AsyncStorage.getItem(storageKey).then((json) => {
      controls.setState(JSON.parse(json ?? '{}'))
      controls.subscribe((state) => AsyncStorage.setItem(storageKey, JSON.stringify(state)))
    }),
  )
  return controls
}

export const getControls = (name: string): StoreApi<object> => {
  const controls = controlsByName.get(name)
  if (!controls) {
    throw new Error(`Unknown controls name "${name}"; expected one of ${[...controlsByName.keys()].join(', ')}`)
  }
  return controls
}

export const waitForControls = (): Promise<unknown> => Promise.all(pendingLoads)
