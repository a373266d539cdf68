import type { EcuMessage } from '../frames/ecuMessage'
import { createErrorReply, type Reply } from './reply'

const VIN_BYTE_COUNT = 17
const WELL_FORMED_VIN = /^[A-HJ-NPR-Z\d]{17}$/
/** The item count and zero bytes before the text, and filler bytes after it. */
const OUTER_PADDING = /^[^!-~]+|[^!-~]+$/g
/** Off CAN, the VIN comes as messages of a sequence number, counted from 1, and four characters. */
const SEGMENT_LENGTH = 5

const joinSegments = (payloads: number[][]): number[] => {
  // Without headers, the equal segments of several ECUs arrive as those of one.
  const distinctPayloads = new Map(payloads.map((payload) => [payload.join(), payload]))
  const segments = [...distinctPayloads.values()].sort((left, right) => left[0] - right[0])
  const isIntact = segments.every((segment, index) => segment[0] === index + 1 && segment.length === SEGMENT_LENGTH)
  return isIntact ? segments.flatMap((segment) => segment.slice(1)) : []
}

const decodeEcuVin = (payloads: number[][]): Reply => {
  const bytes = payloads.find((payload) => payload.length >= VIN_BYTE_COUNT) ?? joinSegments(payloads)
  if (bytes.length < VIN_BYTE_COUNT) {
    return createErrorReply('INCOMPLETE')
  }
  const vin = String.fromCharCode(...bytes).replace(OUTER_PADDING, '')
  if (vin.length === 0 || vin.length > VIN_BYTE_COUNT) {
    return createErrorReply('MALFORMED')
  }
  return { kind: 'vin', vin, wellFormed: WELL_FORMED_VIN.test(vin) }
}

/** `answers` hold the bytes after the PID. The lowest ECU address with a well-formed VIN wins. */
export const decodeVin = (answers: EcuMessage[]): Reply => {
  const replies = [...new Set(answers.map(({ ecuAddress }) => ecuAddress))]
    .sort((left, right) => left - right)
    .map((address) =>
      decodeEcuVin(answers.filter(({ ecuAddress }) => ecuAddress === address).map(({ bytes }) => bytes)),
    )
  return replies.find((reply) => reply.kind === 'vin' && reply.wellFormed) ?? replies[0]
}
