import { createFakePermission, TEST_NOW } from './core'

const createEmitter = () => {
  const listeners = new Set()
  return {
    listeners,
    subscribe: (listener) => {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    emit: (value?) => [...listeners].forEach((listener) => listener(value)),
  }
}

export const createGuidanceFakes = () => {
  const fixes = createEmitter()
  const headings = createEmitter()
  return {
    locationProvider: {
      permission: createFakePermission(),
      subscribeToFixes: fixes.subscribe,
      subscribeToCompass: headings.subscribe,
      sendFix: (location, fields?) =>
        fixes.emit({ location, accuracyM: 5, speedMps: 0, courseDeg: null, timestampMs: +TEST_NOW, ...fields }),
      sendHeading: headings.emit,
    },
  }
}
