/** Logs a failure that the app has handled. `operation` names what was attempted. */
export const logError = (operation: string, error: unknown): void => {
  console.warn(`${operation} failed`, error)
}

/** Starts work that no caller awaits, and logs its failure. */
export const runInBackground = (operation: string, task: Promise<unknown>): void => {
  task.catch((error: unknown) => logError(operation, error))
}
