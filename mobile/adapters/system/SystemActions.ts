/** Actions that hand over to the operating system or another app. */
export interface SystemActions {
  openUrl(url: string): Promise<void>
  openAppSettings(): Promise<void>
  shareText(text: string): Promise<void>
}
