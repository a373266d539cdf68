/** Collects the values of a statement that is assembled from optional parts. */
export class SqlParameters {
  readonly values: unknown[] = []

  /** Returns the placeholder, such as `$3`, that stands for `value`. */
  addValue(value: unknown): string {
    this.values.push(value)
    return `$${this.values.length}`
  }
}
