const findLowerBound = (sortedValues: string[], target: string): number => {
  let lowIndex = 0
  let highIndex = sortedValues.length
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >>> 1
    if (sortedValues[middleIndex] < target) {
      lowIndex = middleIndex + 1
    } else {
      highIndex = middleIndex
    }
  }
  return lowIndex
}

/** Returns the indexes of the values that start with `prefix`. `end` is exclusive. */
export const findPrefixRange = (sortedValues: string[], prefix: string): [start: number, end: number] => [
  findLowerBound(sortedValues, prefix),
  findLowerBound(sortedValues, `${prefix}\uFFFF`),
]
