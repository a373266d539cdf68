import type { Position } from 'geojson'

type Line = Position[]

const isSamePosition = (left: Position, right: Position): boolean => left[0] === right[0] && left[1] === right[1]

const getLastPosition = (line: Line): Position => line[line.length - 1]

/** Joins lines that share an end point into longer ones. Unless `isDirected`, a line may be reversed to fit. */
export const joinLines = (lines: Line[], isDirected: boolean): Line[] => {
  const remainingLines = new Set(lines)
  // A longitude is a much faster key than a text, and few different points share one.
  const linesByEndLon = new Map<number, Line[]>()
  for (const line of lines) {
    for (const [lon] of [line[0], getLastPosition(line)]) {
      linesByEndLon.set(lon, [...(linesByEndLon.get(lon) ?? []), line])
    }
  }

  /** Removes a line that has an end at `position`, and returns its other positions, starting from that end. */
  const takeContinuation = (position: Position, isBackward: boolean): Line | null => {
    for (const line of linesByEndLon.get(position[0]) ?? []) {
      const fitsForward = (!isDirected || !isBackward) && isSamePosition(line[0], position)
      const fitsReversed = (!isDirected || isBackward) && isSamePosition(getLastPosition(line), position)
      if (remainingLines.has(line) && (fitsForward || fitsReversed)) {
        remainingLines.delete(line)
        return (fitsForward ? line : line.toReversed()).slice(1)
      }
    }
    return null
  }

  const followLines = (position: Position, isBackward: boolean): Line => {
    const continuations: Line[] = []
    let continuation = takeContinuation(position, isBackward)
    while (continuation) {
      continuations.push(continuation)
      continuation = takeContinuation(getLastPosition(continuation), isBackward)
    }
    return continuations.flat()
  }

  const joinedLines: Line[] = []
  for (const line of remainingLines) {
    remainingLines.delete(line)
    const precedingPositions = followLines(line[0], true).reverse()
    joinedLines.push(precedingPositions.concat(line, followLines(getLastPosition(line), false)))
  }
  return joinedLines
}
