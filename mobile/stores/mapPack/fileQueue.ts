import { createSerialQueue } from '@/utils/createSerialQueue'

/** Runs the tasks that change the map's files, one at a time. */
export interface FileQueue {
  enqueueTask(task: (signal: AbortSignal) => Promise<void>): Promise<void>
  /** Aborts the signal of every task that has been enqueued so far. */
  abortTasks(): void
}

export const createFileQueue = (): FileQueue => {
  const enqueueSerially = createSerialQueue()
  let controller = new AbortController()
  return {
    enqueueTask: (task) => {
      const { signal } = controller
      return enqueueSerially(() => task(signal))
    },
    abortTasks: () => {
      controller.abort()
      controller = new AbortController()
    },
  }
}

/** React Native's AbortSignal lacks `throwIfAborted`. */
export const assertNotAborted = (signal: AbortSignal): void => {
  if (signal.aborted) {
    throw new Error('The task was aborted')
  }
}
