import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { runInBackground } from '@/utils/logError'
import type { Unsubscribe } from '../Unsubscribe'

let lockCount = 0

/** Each call takes a lock of its own, so the screen stays on until every caller has released it. */
export const keepDeviceAwake = (): Unsubscribe => {
  const tag = `lock-${++lockCount}`
  runInBackground('Keeping the screen awake', activateKeepAwakeAsync(tag))
  return () => runInBackground('Releasing the screen', deactivateKeepAwake(tag))
}
