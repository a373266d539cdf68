import { writeSync } from 'node:fs'

const STDOUT_DESCRIPTOR = 1

/** Writes directly, because a worker's `console.log` waits until the main thread is idle. */
export const printProgress = (message: string): void => {
  writeSync(STDOUT_DESCRIPTOR, `${process.uptime().toFixed(0).padStart(4)} s  ${message}\n`)
}
