/** Numbers distinct values from 0, in the order in which they are first seen. */
export class Interner<Value> {
  readonly values: Value[] = []
  private readonly indexByKey = new Map<unknown, number>()

  /** Two values are the same when `getKey` gives the same primitive for both. */
  constructor(private readonly getKey: (value: Value) => unknown = (value) => value) {}

  intern(value: Value): number {
    const key = this.getKey(value)
    let index = this.indexByKey.get(key)
    if (index === undefined) {
      index = this.values.push(value) - 1
      this.indexByKey.set(key, index)
    }
    return index
  }
}
