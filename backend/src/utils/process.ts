import { formatError } from '@/utils/errors'

const SHUTDOWN_TIMEOUT_MS = 15_000

/** Runs an entry point. A failure is printed once and ends the process with status 1. */
export const runMain = (main: () => Promise<void>): void => {
  main().catch((error: unknown) => {
    console.error(formatError(error))
    process.exit(1)
  })
}

/** Resolves on SIGINT or SIGTERM. From then on the process has 15 s to finish before it exits with status 1. */
export const waitForShutdownSignal = async (): Promise<void> => {
  // The listeners stay registered: on Ctrl-C both the terminal and npm send the signal.
  await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve))
  setTimeout(() => {
    console.error(`Shutdown did not finish within ${SHUTDOWN_TIMEOUT_MS} ms`)
    process.exit(1)
  }, SHUTDOWN_TIMEOUT_MS).unref()
}
