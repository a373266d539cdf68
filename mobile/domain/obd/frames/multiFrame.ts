import { createMessage, type ParsedMessage } from './ecuMessage'

const SEQUENCE_MODULUS = 16

/** An ISO 15765-2 message whose frames are being collected. */
export interface MultiFrameMessage {
  ecuAddress: number
  /** In bytes. Undefined when the adapter did not print it. */
  length?: number
  /** The first frame has sequence number 0. */
  frames: { sequenceNumber: number; bytes: number[] }[]
}

const joinFrames = ({ ecuAddress, length, frames }: MultiFrameMessage): ParsedMessage => {
  // Sequence numbers wrap, so the frames of a longer message can only be taken in order of arrival.
  const orderedFrames =
    frames.length <= SEQUENCE_MODULUS
      ? [...frames].sort((left, right) => left.sequenceNumber - right.sequenceNumber)
      : frames
  if (orderedFrames.some(({ sequenceNumber }, index) => sequenceNumber !== index % SEQUENCE_MODULUS)) {
    return 'INCOMPLETE'
  }
  const bytes = orderedFrames.flatMap((frame) => frame.bytes)
  return createMessage(ecuAddress, bytes, length)
}

export const joinMultiFrameMessages = (messages: (ParsedMessage | MultiFrameMessage)[]): ParsedMessage[] =>
  messages.map((message) => (typeof message === 'object' && 'frames' in message ? joinFrames(message) : message))
