import type { Permission, PermissionStatus } from '@/adapters/permissions/Permission'
import { createControls } from '../createControls'

export const PERMISSION_NAMES = ['camera', 'location', 'backgroundLocation', 'notifications'] as const
type PermissionName = (typeof PERMISSION_NAMES)[number]

export const permissionControls = createControls<Record<PermissionName, PermissionStatus>>('permissions', {
  camera: 'undetermined',
  location: 'undetermined',
  backgroundLocation: 'undetermined',
  notifications: 'undetermined',
})

/** A request is granted unless the developer panel has set the permission to `denied`. */
export const createSimulatedPermission = (name: PermissionName): Permission => ({
  getStatus: async () => permissionControls.getState()[name],
  requestAccess: async () => {
    if (permissionControls.getState()[name] === 'undetermined') {
      permissionControls.setState({ [name]: 'granted' })
    }
    return permissionControls.getState()[name]
  },
})
