const findLowerBound = (sortedValues: string[], target: string): number => {
  let low = 0
  let high = sortedValues.length
  while (low < high) {
    const middle = (low + high) >>> 1
    if (sortedValues[middle] < target) {
      low = middle + 1
    } else {
      high = middle
    }
  }
  return low
}

/** Returns the indexes of the values that start with `prefix`. `end` is exclusive. */
export const findPrefixRange = (sortedValues: string[], prefix: string): [start: number, end: number] => [
  findLowerBound(sortedValues, prefix),
  findLowerBound(sortedValues, `${prefix}\uFFFF`),
]
