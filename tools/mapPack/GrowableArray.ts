import type { SectionArray } from '../../mobile/domain/mapPack/sectionFormat'

const INITIAL_CAPACITY = 1024
const GROWTH_FACTOR = 1.5

/** A typed array that can be appended to. Its elements stay outside the JavaScript heap. */
export class GrowableArray<Values extends SectionArray> {
  length = 0
  private values: Values

  constructor(private readonly ArrayType: new (length: number) => Values) {
    this.values = new ArrayType(INITIAL_CAPACITY)
  }

  push(value: number): void {
    if (this.length === this.values.length) {
      const grownValues = new this.ArrayType(Math.ceil(this.length * GROWTH_FACTOR))
      grownValues.set(this.values)
      this.values = grownValues
    }
    this.values[this.length++] = value
  }

  get(index: number): number {
    return this.values[index]
  }

  /** A view of the elements, which a later `push` does not extend. */
  getView(startIndex = 0, endIndex = this.length): Values {
    return this.values.subarray(startIndex, endIndex) as Values
  }
}
