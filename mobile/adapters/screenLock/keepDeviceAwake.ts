import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { runInBackground } from '@/utils/logError'
import type { Unsubscribe } from '../Unsubscribe'

const LOCK_TAG = 'guidance'

export const keepDeviceAwake = (): Unsubscribe => {
  runInBackground('Keeping the screen awake', activateKeepAwakeAsync(LOCK_TAG))
  return () => runInBackground('Releasing the screen', deactivateKeepAwake(LOCK_TAG))
}
