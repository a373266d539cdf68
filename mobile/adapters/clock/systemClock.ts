import type { Clock } from './Clock'

const TICK_INTERVAL_MS = 60_000

export const systemClock: Clock = {
  getNow: () => new Date(),
  subscribeToTicks: (listener) => {
    const timer = setInterval(listener, TICK_INTERVAL_MS)
    return () => clearInterval(timer)
  },
}
