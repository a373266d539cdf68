import * as Location from 'expo-location'
import * as TaskManager from 'expo-task-manager'
import { LIGHT_COLORS } from '@/config/theme.config'
import { logError } from '@/utils/logError'
import { createExpoPermission } from '../permissions/createExpoPermission'
import type { BackgroundLocation } from './BackgroundLocation'
import { FIX_OPTIONS } from './deviceLocationProvider'
import { toLocationFix } from './toLocationFix'

const TASK_NAME = 'trip-location'

export const deviceBackgroundLocation: BackgroundLocation = {
  permission: createExpoPermission(Location.getBackgroundPermissionsAsync, Location.requestBackgroundPermissionsAsync),

  defineTask: (handleFixes) =>
    TaskManager.defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
      if (error) {
        logError('Receiving background locations', error)
      } else {
        await handleFixes(data.locations.map(toLocationFix))
      }
    }),

  startUpdates: ({ title, body }) =>
    Location.startLocationUpdatesAsync(TASK_NAME, {
      ...FIX_OPTIONS,
      activityType: Location.ActivityType.AutomotiveNavigation,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: title, notificationBody: body, notificationColor: LIGHT_COLORS.primary },
    }),

  stopUpdates: async () => {
    // Unlike their counterparts in expo-location, these calls work after the permission has been withdrawn.
    if (await TaskManager.isTaskRegisteredAsync(TASK_NAME)) {
      await TaskManager.unregisterTaskAsync(TASK_NAME)
    }
  },
}
