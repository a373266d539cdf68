import type { Queryable } from '@/utils/database'

/** Postpones a due job to `leaseEndsAt`. Of all concurrent callers, exactly one receives true. */
export const claimJob = async (database: Queryable, name: string, now: Date, leaseEndsAt: Date): Promise<boolean> => {
  const { rowCount } = await database.query(
    `INSERT INTO scheduled_jobs (name, next_run_at) VALUES ($1, $3)
     ON CONFLICT (name) DO UPDATE SET next_run_at = $3 WHERE scheduled_jobs.next_run_at <= $2`,
    [name, now, leaseEndsAt],
  )
  return rowCount === 1
}

export const rescheduleJob = async (database: Queryable, name: string, nextRunAt: Date): Promise<void> => {
  await database.query('UPDATE scheduled_jobs SET next_run_at = $2 WHERE name = $1', [name, nextRunAt])
}
