const MODULUS = 2 ** 31 - 1
const MULTIPLIER = 48_271

/** A Park–Miller generator: the same seed gives the same samples and benchmark inputs on every machine. */
export class Random {
  constructor(private state: number) {}

  /** Returns a number between 0 and 1, both exclusive. */
  getFraction(): number {
    this.state = (this.state * MULTIPLIER) % MODULUS
    return this.state / MODULUS
  }

  /** Both bounds are inclusive. */
  getInteger(min: number, max: number): number {
    return min + Math.floor(this.getFraction() * (max - min + 1))
  }

  getBoolean(probability: number): boolean {
    return this.getFraction() < probability
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return items[this.getInteger(0, items.length - 1)] as Item
  }
}
