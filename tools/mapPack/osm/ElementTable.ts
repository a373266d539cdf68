import { GrowableArray } from '../GrowableArray'
import { Interner } from '../Interner'
import type { OsmElement, OsmTags } from './OsmElement'

/** The ids and tags of all elements of one type, in typed arrays. An element's index is its rank by id. */
export class ElementTable {
  // Ids exceed 32 bits.
  private readonly ids = new GrowableArray(Float64Array)
  private readonly tagOffsets = new GrowableArray(Uint32Array)
  /** Alternating keys and values, as indexes into `strings`. */
  private readonly tagStrings = new GrowableArray(Uint32Array)
  private readonly strings = new Interner<string>()

  constructor() {
    this.tagOffsets.push(0)
  }

  get count(): number {
    return this.ids.length
  }

  addElement({ type, id, tags }: OsmElement): void {
    if (this.count > 0 && id <= this.getId(this.count - 1)) {
      throw new Error(`Ids must be unique and ascending, but ${type} ${id} follows ${this.getId(this.count - 1)}`)
    }
    this.ids.push(id)
    for (const key in tags) {
      const value = tags[key]
      if (value !== undefined) {
        this.tagStrings.push(this.strings.intern(key))
        this.tagStrings.push(this.strings.intern(value))
      }
    }
    this.tagOffsets.push(this.tagStrings.length)
  }

  getId(index: number): number {
    return this.ids.get(index)
  }

  getTags(index: number): OsmTags {
    const tags: OsmTags = {}
    const { values } = this.strings
    for (let offset = this.tagOffsets.get(index); offset < this.tagOffsets.get(index + 1); offset += 2) {
      tags[values[this.tagStrings.get(offset)]] = values[this.tagStrings.get(offset + 1)]
    }
    return tags
  }

  findIndex(id: number): number | null {
    let lowIndex = 0
    let highIndex = this.count
    while (lowIndex < highIndex) {
      const middleIndex = (lowIndex + highIndex) >>> 1
      if (this.ids.get(middleIndex) < id) {
        lowIndex = middleIndex + 1
      } else {
        highIndex = middleIndex
      }
    }
    return lowIndex < this.count && this.ids.get(lowIndex) === id ? lowIndex : null
  }

  *findIndexesWithAnyKey(keys: readonly string[]): Generator<number> {
    const keyIndexes = new Set(keys.map((key) => this.strings.intern(key)))
    for (let index = 0; index < this.count; index++) {
      for (let offset = this.tagOffsets.get(index); offset < this.tagOffsets.get(index + 1); offset += 2) {
        if (keyIndexes.has(this.tagStrings.get(offset))) {
          yield index
          break
        }
      }
    }
  }
}
