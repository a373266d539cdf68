/** Resolves after `delayMs`, or as soon as `signal` aborts during the delay. */
export const waitForDelay = (delayMs: number, signal?: AbortSignal): Promise<void> =>
  new Promise((resolve) => {
    const endWait = (): void => {
      clearTimeout(timer)
      signal?.removeEventListener('abort', endWait)
      resolve()
    }
    const timer = setTimeout(endWait, delayMs)
    signal?.addEventListener('abort', endWait)
  })
