import type { Permission } from '../permissions/Permission'

/** Each method resolves to the URIs of temporary files, and to none if the user cancels. */
export interface PhotoPicker {
  cameraPermission: Permission
  takePhoto(): Promise<string[]>
  /** Opens the system's picker, which needs no permission. */
  pickPhotos(maxCount: number): Promise<string[]>
}
