import { setTimeout as delay } from 'node:timers/promises'

const POLL_INTERVAL_MS = 10
const TIMEOUT_MS = 20_000

export const waitUntil = async (isMet: () => unknown) => {
  const signal = AbortSignal.timeout(TIMEOUT_MS)
  while (!(await isMet())) {
    await delay(POLL_INTERVAL_MS, undefined, { signal })
  }
}
