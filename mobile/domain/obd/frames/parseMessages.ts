import type { Bus, EcuMessage, FrameError, ParsedMessage, ReplyFormat } from './ecuMessage'
import { hasCanHeader, parseCanLines } from './parseCanLines'
import { parseHeaderlessLines } from './parseHeaderlessLines'
import { parseLegacyLine } from './parseLegacyLine'

/** A legacy frame that lists codes always has seven bytes. */
const LEGACY_LINE = /^[0-9A-F]{14}$/

export interface ParsedReply {
  bus: Bus
  /** The intact messages, in order of arrival. */
  messages: EcuMessage[]
  /** The first defect in the rest of the reply. */
  frameError: FrameError | null
}

const inferBus = (lines: string[], hasHeaders: boolean): Bus => {
  const isCan = hasHeaders ? lines.some(hasCanHeader) : !lines.some((line) => LEGACY_LINE.test(line))
  return isCan ? 'can' : 'legacy'
}

const parseLines = (lines: string[], bus: Bus, hasHeaders: boolean): ParsedMessage[] => {
  // An adapter that restarts, as on the voltage drop of cranking, has its headers off again.
  if (!hasHeaders || (bus === 'can' && !lines.some(hasCanHeader))) {
    return parseHeaderlessLines(lines)
  }
  return bus === 'can' ? parseCanLines(lines) : lines.map(parseLegacyLine)
}

/** `lines` is the result of `listDataLines`. */
export const parseMessages = (lines: string[], format: ReplyFormat): ParsedReply => {
  const bus = format.bus ?? inferBus(lines, format.hasHeaders)
  const parsedMessages = parseLines(lines, bus, format.hasHeaders)
  return {
    bus,
    messages: parsedMessages.filter((message) => typeof message === 'object'),
    frameError: parsedMessages.find((message) => typeof message === 'string') ?? null,
  }
}
