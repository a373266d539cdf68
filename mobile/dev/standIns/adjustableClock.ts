import type { Clock } from '@/adapters/clock/Clock'
import { systemClock } from '@/adapters/clock/systemClock'
import { createControls } from '../createControls'

export const clockControls = createControls('clock', { offsetMs: 0 })

export const adjustableClock: Clock = {
  getNow: () => new Date(Date.now() + clockControls.getState().offsetMs),
  subscribeToTicks: (listener) => {
    const subscriptions = [systemClock.subscribeToTicks(listener), clockControls.subscribe(() => listener())]
    return () => subscriptions.forEach((unsubscribe) => unsubscribe())
  },
}
