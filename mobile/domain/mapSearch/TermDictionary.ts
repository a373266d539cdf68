// A sorted list of terms, used as an implicit trie: the terms with a common prefix form a range, and a binary search
// on the next character narrows it.

/** The term indexes from `start` up to `end`. */
export interface TermRange {
  start: number
  end: number
  /** The length of the prefix that the terms share. */
  depth: number
}

export class TermDictionary {
  constructor(
    private readonly offsets: Uint32Array,
    private readonly codes: Uint8Array,
  ) {}

  get termCount(): number {
    return this.offsets.length - 1
  }

  findPrefixRange(prefix: string): TermRange {
    return this.followText({ start: 0, end: this.termCount, depth: 0 }, prefix)
  }

  /** True when the range's prefix is itself a term, which is then the first of the range. */
  startsWithWholeTerm({ start, end, depth }: TermRange): boolean {
    return start < end && this.offsets[start + 1] - this.offsets[start] === depth
  }

  findTermIndex(term: string): number | null {
    const range = this.findPrefixRange(term)
    return this.startsWithWholeTerm(range) ? range.start : null
  }

  /** The range of each prefix that one deletion, transposition, substitution or insertion makes of `key`. */
  findTypoRanges(key: string): TermRange[] {
    const ranges: TermRange[] = []
    let parent = this.findPrefixRange('')
    for (let position = 0; position < key.length && parent.start < parent.end; position++) {
      const character = key[position]
      const suffix = key.slice(position + 1)
      ranges.push(this.followText(parent, suffix))
      ranges.push(this.followText(parent, suffix.slice(0, 1) + character + suffix.slice(1)))
      for (const child of this.listChildren(parent)) {
        ranges.push(this.followText(child, suffix), this.followText(child, character + suffix))
      }
      parent = this.followText(parent, character)
    }
    return ranges.filter(({ start, end }) => start < end)
  }

  private followText({ start, end, depth }: TermRange, text: string): TermRange {
    for (let position = 0; position < text.length && start < end; position++) {
      const code = text.charCodeAt(position)
      start = this.findLowerBound(start, end, depth + position, code)
      const hasCode = this.codes[this.offsets[start] + depth + position] === code
      end = hasCode ? this.findLowerBound(start, end, depth + position, code + 1) : start
    }
    return { start, end, depth: depth + text.length }
  }

  private listChildren({ start, end, depth }: TermRange): TermRange[] {
    const children: TermRange[] = []
    let childStart = this.findLowerBound(start, end, depth, 1)
    while (childStart < end) {
      const childEnd = this.findLowerBound(childStart, end, depth, this.codes[this.offsets[childStart] + depth] + 1)
      children.push({ start: childStart, end: childEnd, depth: depth + 1 })
      childStart = childEnd
    }
    return children
  }

  /** The first term whose character at `position` is at least `code`. A shorter term sorts before every code. */
  private findLowerBound(start: number, end: number, position: number, code: number): number {
    const { offsets, codes } = this
    while (start < end) {
      const middle = (start + end) >> 1
      const offset = offsets[middle] + position
      if (offset < offsets[middle + 1] && codes[offset] >= code) {
        end = middle
      } else {
        start = middle + 1
      }
    }
    return start
  }
}
