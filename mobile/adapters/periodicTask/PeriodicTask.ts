/** Work that the system runs from time to time while the app is closed. The system chooses when. */
export interface PeriodicTask {
  /** Must be called at module scope. `runTask` resolves to whether it succeeded. */
  defineTask(runTask: () => Promise<boolean>): void
  /** The schedule survives a restart. Repeating a call changes nothing. */
  setScheduled(isScheduled: boolean): Promise<void>
}
