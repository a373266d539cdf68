/** Each failure has its own explanation on the Connect screen. */
export type ObdFailure =
  | 'bluetoothOff'
  | 'bluetoothDenied'
  | 'locationOff'
  | 'localNetworkDenied'
  | 'notFound'
  | 'wifiUnreachable'
  | 'refused'
  | 'timeout'
  | 'unsupportedDevice'
  | 'ignitionOff'
  | 'connectionLost'

export class ObdError extends Error {
  readonly failure: ObdFailure

  constructor(failure: ObdFailure, message: string) {
    super(message)
    this.name = 'ObdError'
    this.failure = failure
  }
}

/** Returns `error` if it is an ObdError. Any other error counts as a lost connection. */
export const toObdError = (error: unknown): ObdError =>
  error instanceof ObdError ? error : new ObdError('connectionLost', String(error))
