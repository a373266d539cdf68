/** Wraps `load` so that callers share one result. A rejection is not cached, so the next call tries again. */
export const cacheSuccess = <Result>(load: () => Promise<Result>): (() => Promise<Result>) => {
  let result: Promise<Result> | null = null
  return () => {
    result ??= load().catch((error: unknown) => {
      result = null
      throw error
    })
    return result
  }
}
