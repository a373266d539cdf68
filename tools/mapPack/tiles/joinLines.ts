import type { Position } from 'geojson'

const getKey = (position: Position): string => `${position[0]} ${position[1]}`

/** Joins lines that share an end point into longer ones. Unless `isDirected`, a line may be reversed to fit. */
export const joinLines = (lines: Position[][], isDirected: boolean): Position[][] => {
  const remainingLines = new Set(lines)
  const linesByEnd = new Map<string, Position[][]>()
  for (const line of lines) {
    for (const key of [getKey(line[0]), getKey(line[line.length - 1])]) {
      linesByEnd.set(key, [...(linesByEnd.get(key) ?? []), line])
    }
  }

  /** Appends to `chain` while a line continues it. `isBackward` says that `chain` is reversed. */
  const extendChain = (chain: Position[], isBackward: boolean): Position[] => {
    for (;;) {
      const key = getKey(chain[chain.length - 1])
      const startsAtKey = (line: Position[]): boolean => getKey(line[0]) === key
      const next = linesByEnd
        .get(key)
        ?.find((line) => remainingLines.has(line) && (!isDirected || startsAtKey(line) !== isBackward))
      if (!next) {
        return chain
      }
      remainingLines.delete(next)
      for (const position of (startsAtKey(next) ? next : next.toReversed()).slice(1)) {
        chain.push(position)
      }
    }
  }

  const chains: Position[][] = []
  for (const line of remainingLines) {
    remainingLines.delete(line)
    chains.push(extendChain(extendChain(line.toReversed(), true).reverse(), false))
  }
  return chains
}
