/** `undetermined` means that the system dialog can still be shown; `denied` needs the system settings. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied'

export interface Permission {
  getStatus(): Promise<PermissionStatus>
  /** Shows the system dialog if it can still be shown. Resolves to `granted` or `denied`. */
  requestAccess(): Promise<PermissionStatus>
}
