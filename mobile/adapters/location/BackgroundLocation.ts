import type { LocationFix } from '@/domain/guidance/LocationFix'
import type { Permission } from '../permissions/Permission'

/** Fixes while the screen is locked or another app is in front. */
export interface BackgroundLocation {
  /** Can be requested once the foreground permission is granted. */
  permission: Permission
  /** Must be called at module scope: the system can start the app only to run this task. */
  defineTask(handleFixes: (fixes: LocationFix[]) => Promise<void>): void
  /** `notice` is the notification of Android's foreground service. */
  startUpdates(notice: { title: string; body: string }): Promise<void>
  /** Does nothing when updates are not running. */
  stopUpdates(): Promise<void>
}
