import { createMessage, type ParsedMessage } from './ecuMessage'
import { parseHexBytes } from './hex'
import { joinMultiFrameMessages, type MultiFrameMessage } from './multiFrame'

const LENGTH_LINE = /^0[0-9A-F]{2}$/
const SEQUENCE_PREFIX = /^[0-9A-F]:/
const BEFORE_SEQUENCE_PREFIX = /(?=[0-9A-F]:)/

/** Each line is one message, except that a long CAN message is a length line and then lines `0:`, `1:` and so on. */
export const parseHeaderlessLines = (lines: string[]): ParsedMessage[] => {
  const messages: (ParsedMessage | MultiFrameMessage)[] = []
  let openMessage: MultiFrameMessage | undefined

  const startMessage = (length?: number): MultiFrameMessage => {
    const message = { ecuAddress: 0, length, frames: [] }
    messages.push(message)
    return message
  }

  for (const line of lines.flatMap((joinedLine) => joinedLine.split(BEFORE_SEQUENCE_PREFIX))) {
    const bytes = parseHexBytes(line.replace(SEQUENCE_PREFIX, ''))
    if (LENGTH_LINE.test(line)) {
      openMessage = startMessage(parseInt(line, 16))
    } else if (!bytes) {
      messages.push('MALFORMED')
    } else if (SEQUENCE_PREFIX.test(line)) {
      openMessage ??= startMessage()
      openMessage.frames.push({ sequenceNumber: parseInt(line[0], 16), bytes })
    } else {
      messages.push(createMessage(0, bytes))
    }
  }
  return joinMultiFrameMessages(messages)
}
