import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task'
import { defineTask } from 'expo-task-manager'
import { createSerialQueue } from '@/utils/createSerialQueue'
import { logError } from '@/utils/logError'
import type { PeriodicTask } from './PeriodicTask'

/** The shortest interval that Android allows. iOS treats it as a lower bound. */
const MINIMUM_INTERVAL_MINUTES = 15

export const createDevicePeriodicTask = (taskName: string): PeriodicTask => {
  const enqueueTask = createSerialQueue()
  return {
    defineTask: (runTask) =>
      defineTask(taskName, async () => {
        const hasSucceeded = await runTask().catch((error: unknown) => logError(`Task ${taskName}`, error))
        return hasSucceeded ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed
      }),

    setScheduled: (isScheduled) =>
      enqueueTask(() =>
        isScheduled
          ? registerTaskAsync(taskName, { minimumInterval: MINIMUM_INTERVAL_MINUTES })
          : unregisterTaskAsync(taskName),
      ),
  }
}
