import { createMessage, type ParsedMessage } from './ecuMessage'
import { parseHexBytes } from './hex'
import { joinMultiFrameMessages, type MultiFrameMessage } from './multiFrame'

/** An 11-bit identifier, which clones pad with zeros, or a 29-bit one that ends with the sender; then the frame. */
const CAN_LINE = /^(?:0*(7[0-9A-F]{2})|18DA[0-9A-F]{2}([0-9A-F]{2}))(.{4,})$/

const SINGLE_FRAME = 0
const FIRST_FRAME = 1
const CONSECUTIVE_FRAME = 2
const FLOW_CONTROL_FRAME = 3
const MAX_SINGLE_FRAME_LENGTH = 7

/** An adapter that is set to show the data length code (ATD1) prints that one digit before the frame. */
const parseFrame = (text: string): number[] | null => {
  const hasLengthDigit = text.length === 1 + 2 * Number(text[0])
  return parseHexBytes(hasLengthDigit ? text.slice(1) : text)
}

export const hasCanHeader = (line: string): boolean => CAN_LINE.test(line)

/** Parses ISO 15765-2 frames with headers. The frames of several ECUs may interleave. */
export const parseCanLines = (lines: string[]): ParsedMessage[] => {
  const messages: (ParsedMessage | MultiFrameMessage)[] = []
  const openMessages = new Map<number, MultiFrameMessage>()

  const startMessage = (ecuAddress: number): MultiFrameMessage => {
    const message = { ecuAddress, frames: [] }
    messages.push(message)
    openMessages.set(ecuAddress, message)
    return message
  }

  const addFrame = (ecuAddress: number, [controlByte, ...bytes]: number[]): void => {
    const frameType = controlByte >> 4
    const lowNibble = controlByte & 0x0f
    const openMessage = openMessages.get(ecuAddress)

    if (frameType === SINGLE_FRAME && lowNibble > 0 && lowNibble <= MAX_SINGLE_FRAME_LENGTH) {
      messages.push(createMessage(ecuAddress, bytes, lowNibble))
    } else if (frameType === FIRST_FRAME) {
      const message = openMessage && openMessage.length === undefined ? openMessage : startMessage(ecuAddress)
      message.length = (lowNibble << 8) | bytes[0]
      message.frames.push({ sequenceNumber: 0, bytes: bytes.slice(1) })
    } else if (frameType === CONSECUTIVE_FRAME) {
      const message = openMessage ?? startMessage(ecuAddress)
      message.frames.push({ sequenceNumber: lowNibble, bytes })
    } else if (frameType !== FLOW_CONTROL_FRAME) {
      messages.push('MALFORMED')
    }
  }

  for (const line of lines) {
    const match = CAN_LINE.exec(line)
    const frame = match && parseFrame(match[3])
    if (frame) {
      addFrame(parseInt(match[1] ?? match[2], 16), frame)
    } else {
      messages.push('MALFORMED')
    }
  }
  return joinMultiFrameMessages(messages)
}
