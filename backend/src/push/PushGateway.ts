/** A push only wakes the app's open request, which then reads the stored notices. A lost push loses no notice. */
export interface PushNotice {
  /** Identifies the recipient: the hash of its InstallId. */
  pushToken: string
}

export interface PushGateway {
  /**
   * Registers `pushToken` for one push. Resolves to true when a notice may have arrived, and to false when `signal`
   * aborts or the gateway stops. Never rejects.
   */
  registerToken: (pushToken: string, signal: AbortSignal) => Promise<boolean>
  /** Wakes the recipient's registrations on every server instance. */
  deliverNotice: (notice: PushNotice) => Promise<void>
  /** Receives pushes until `signal` aborts, which also ends every registration. Never rejects. */
  runListener: (signal: AbortSignal) => Promise<void>
}
