import { createFakePermission, TEST_NOW } from './core'

const createEmitter = () => {
  const listeners = new Set()
  return {
    hasListeners: () => listeners.size > 0,
    subscribe: (listener) => {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    emit: (value?) => [...listeners].forEach((listener) => listener(value)),
  }
}

const createFakeTripClock = () => {
  const seconds = createEmitter()
  let timeMs = TEST_NOW.getTime()
  return {
    getTimeMs: () => timeMs,
    subscribeToSeconds: seconds.subscribe,
    /** Advances the time without a tick, as on a locked phone. */
    advanceTime: (durationMs) => {
      timeMs += durationMs
    },
    sendTick: seconds.emit,
  }
}

const createFakeBackgroundLocation = () => {
  const backgroundLocation = {
    permission: createFakePermission(),
    isRunning: false,
    runTask: null,
    defineTask: (handleFixes) => {
      backgroundLocation.runTask = handleFixes
    },
    startUpdates: jest.fn(async () => {
      backgroundLocation.isRunning = true
    }),
    stopUpdates: jest.fn(async () => {
      backgroundLocation.isRunning = false
    }),
  }
  return backgroundLocation
}

export const createGuidanceFakes = () => {
  const fixes = createEmitter()
  const headings = createEmitter()
  const tripClock = createFakeTripClock()
  return {
    tripClock,
    locationProvider: {
      permission: createFakePermission(),
      subscribeToFixes: fixes.subscribe,
      subscribeToCompass: headings.subscribe,
      isWatched: fixes.hasListeners,
      sendFix: (location, fields?) =>
        fixes.emit({
          location,
          accuracyM: 5,
          speedMps: 0,
          courseDeg: null,
          timestampMs: tripClock.getTimeMs(),
          ...fields,
        }),
      sendHeading: headings.emit,
    },
    backgroundLocation: createFakeBackgroundLocation(),
    voicePlayer: { playSentence: jest.fn(async () => undefined), stopPlayback: jest.fn() },
    keepScreenAwake: jest.fn(() => jest.fn()),
  }
}
