import type { Permission } from './Permission'

type PermissionCall = () => Promise<{ granted: boolean; canAskAgain: boolean }>

/** Adapts the pair of permission functions that each Expo module exports. */
export const createExpoPermission = (getPermission: PermissionCall, requestPermission: PermissionCall): Permission => ({
  getStatus: async () => {
    const { granted, canAskAgain } = await getPermission()
    if (granted) {
      return 'granted'
    }
    return canAskAgain ? 'undetermined' : 'denied'
  },
  requestAccess: async () => ((await requestPermission()).granted ? 'granted' : 'denied'),
})
