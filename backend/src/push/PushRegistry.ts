type Registration = (isWoken: boolean) => void

/** The requests of one server instance that wait for a push. */
export class PushRegistry {
  private readonly registrationsByToken = new Map<string, Set<Registration>>()
  private isClosed = false

  /** Resolves to true when `pushToken` is woken, and to false when `signal` aborts or the registry closes. */
  registerToken(pushToken: string, signal: AbortSignal): Promise<boolean> {
    if (this.isClosed || signal.aborted) {
      return Promise.resolve(false)
    }
    return new Promise((resolve) => {
      const registrations = this.registrationsByToken.get(pushToken) ?? new Set()
      const endRegistration: Registration = (isWoken) => {
        if (registrations.delete(endRegistration) && registrations.size === 0) {
          this.registrationsByToken.delete(pushToken)
        }
        resolve(isWoken)
      }
      this.registrationsByToken.set(pushToken, registrations.add(endRegistration))
      signal.addEventListener('abort', () => endRegistration(false), { once: true })
    })
  }

  wakeToken(pushToken: string): void {
    this.registrationsByToken.get(pushToken)?.forEach((endRegistration) => endRegistration(true))
  }

  wakeAllTokens(): void {
    this.endAllRegistrations(true)
  }

  close(): void {
    this.isClosed = true
    this.endAllRegistrations(false)
  }

  private endAllRegistrations(isWoken: boolean): void {
    for (const registrations of this.registrationsByToken.values()) {
      registrations.forEach((endRegistration) => endRegistration(isWoken))
    }
  }
}
