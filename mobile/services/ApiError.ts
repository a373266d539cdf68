/** `connection`: no answer arrived. `server`: the answer was an error status or did not match the contract. */
export type RequestFailure = 'connection' | 'server'

export class ApiError extends Error {
  readonly failure: RequestFailure
  /** The HTTP status, when the server answered with an error. */
  readonly status: number | undefined

  constructor(failure: RequestFailure, message: string, status?: number) {
    super(message)
    this.name = 'ApiError'
    this.failure = failure
    this.status = status
  }
}
