export interface ChangeDetector {
  /** Compares `value`, as JSON, with the value of the previous call. */
  hasChanged(value: unknown): boolean
  /** The next value counts as changed. */
  resetValue(): void
}

export const createChangeDetector = (): ChangeDetector => {
  let latestJson: string | null = null
  return {
    hasChanged: (value) => {
      const previousJson = latestJson
      latestJson = JSON.stringify(value)
      return latestJson !== previousJson
    },
    resetValue: () => {
      latestJson = null
    },
  }
}
