import type { Runtime } from '@/runtime/createRuntime'
import { waitForDelay } from '@/utils/waitForDelay'
import { syncNotices } from './syncNotices'

const WAIT_SECONDS = 25
/** Bounds the request rate when the server answers at once, as it does while it shuts down. */
const MIN_POLL_INTERVAL_MS = 500
const MAX_RETRY_DELAY_MS = 30_000

/** Exponential, with jitter so that phones do not all return at the same moment after an outage. */
const getRetryDelayMs = (failureCount: number): number =>
  Math.min(MIN_POLL_INTERVAL_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS) * (0.5 + Math.random() / 2)

/** Holds one long poll after another until `signal` aborts. */
export const pollNotices = async (runtime: Runtime, signal: AbortSignal): Promise<void> => {
  let hasSucceeded = false
  let failureCount = 0
  while (!signal.aborted) {
    // The first request, and one after a failure, does not wait, so that `fetchStatus` recovers at once.
    hasSucceeded = await syncNotices(runtime, { waitSeconds: hasSucceeded ? WAIT_SECONDS : 0, signal })
    failureCount = hasSucceeded ? 0 : failureCount + 1
    if (!signal.aborted) {
      await waitForDelay(hasSucceeded ? MIN_POLL_INTERVAL_MS : getRetryDelayMs(failureCount), signal)
    }
  }
}
