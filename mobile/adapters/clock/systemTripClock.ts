import type { TripClock } from './TripClock'

export const systemTripClock: TripClock = {
  getTimeMs: () => Date.now(),
  subscribeToSeconds: (listener) => {
    const timer = setInterval(listener, 1000)
    return () => clearInterval(timer)
  },
}
