import { setTimeout as delay } from 'node:timers/promises'

import { addMinutes } from 'date-fns/addMinutes'

import type { Dependencies } from '@/dependencies'
import { claimJob, rescheduleJob } from '@/models/ScheduledJob'
import { formatError } from '@/utils/errors'

const POLL_INTERVAL_MS = 30_000
const JOB_TIMEOUT_MS = 10 * 60_000
/** Longer than the timeout, so that runs do not overlap. A failed or crashed run is retried when its lease ends. */
const LEASE_MINUTES = 15

export interface Job {
  name: string
  intervalMinutes: number
  run: (signal: AbortSignal) => Promise<void>
}

/** Runs `job` if it is due and no other instance has claimed it. Never rejects. */
export const runJobIfDue = async (
  { database, logger, getCurrentTime }: Dependencies,
  job: Job,
  signal: AbortSignal,
): Promise<void> => {
  // Not AbortSignal.timeout: on Node 20 it can be garbage-collected while only AbortSignal.any refers to it.
  const timeoutController = new AbortController()
  const timer = setTimeout(
    () => timeoutController.abort(new Error(`Timed out after ${JOB_TIMEOUT_MS} ms`)),
    JOB_TIMEOUT_MS,
  )
  try {
    const startedAt = getCurrentTime()
    if (await claimJob(database, job.name, startedAt, addMinutes(startedAt, LEASE_MINUTES))) {
      await job.run(AbortSignal.any([signal, timeoutController.signal]))
      await rescheduleJob(database, job.name, addMinutes(startedAt, job.intervalMinutes))
    }
  } catch (error) {
    if (!signal.aborted) {
      logger.error(`Job ${job.name} failed: ${formatError(error)}`)
    }
  } finally {
    clearTimeout(timer)
  }
}

export const runOnSchedule = async (dependencies: Dependencies, job: Job, signal: AbortSignal): Promise<void> => {
  while (!signal.aborted) {
    await runJobIfDue(dependencies, job, signal)
    // The delay rejects only on abort, which ends the loop.
    await delay(POLL_INTERVAL_MS, undefined, { signal }).catch(() => undefined)
  }
}
