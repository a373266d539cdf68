import type { EcuMessage } from '../frames/ecuMessage'
import { formatHex } from '../frames/hex'
import { PIDS, type PidDefinition } from './pids'
import { createErrorReply, type Reply } from './reply'

/** PIDs 00, 20, 40 and so on are bitmaps of the 32 PIDs that follow them. */
export const PID_RANGE_SIZE = 32
const BITMAP_BYTE_COUNT = 4
/** Removes the binary rounding error of a divisor such as 2.55. */
const SIGNIFICANT_DIGIT_COUNT = 12

const DEFINITIONS_BY_PID = new Map<string, PidDefinition>(
  Object.values(PIDS).map((definition) => [definition.pid, definition]),
)

const decodeSupportedPids = (basePid: number, answers: EcuMessage[]): Reply => {
  if (answers.some(({ bytes }) => bytes.length < BITMAP_BYTE_COUNT)) {
    return createErrorReply('INCOMPLETE')
  }
  const pids: string[] = []
  for (let bitIndex = 0; bitIndex < PID_RANGE_SIZE; bitIndex += 1) {
    if (answers.some(({ bytes }) => bytes[bitIndex >> 3] & (0x80 >> (bitIndex % 8)))) {
      pids.push(formatHex(basePid + bitIndex + 1))
    }
  }
  return { kind: 'supported', pids }
}

const decodeValue = (
  { byteCount, unit, offset = 0, divisor = 1, isCounter = false }: PidDefinition,
  bytes: number[],
): Reply => {
  if (bytes.length < byteCount) {
    return createErrorReply('INCOMPLETE')
  }
  const integer = bytes.slice(0, byteCount).reduce((sum, byte) => sum * 256 + byte, 0)
  const value = Number(((integer + offset) / divisor).toPrecision(SIGNIFICANT_DIGIT_COUNT))
  return { kind: 'value', value, unit, saturated: isCounter && integer === 256 ** byteCount - 1 }
}

/** `answers` hold the bytes after the PID. When ECUs disagree on a value, the lowest address, the engine's, wins. */
export const decodePid = (pid: number, answers: EcuMessage[]): Reply => {
  if (pid % PID_RANGE_SIZE === 0) {
    return decodeSupportedPids(pid, answers)
  }
  const definition = DEFINITIONS_BY_PID.get(formatHex(pid))
  const { bytes } = answers.reduce((lowest, answer) => (answer.ecuAddress < lowest.ecuAddress ? answer : lowest))
  return definition ? decodeValue(definition, bytes) : createErrorReply('MALFORMED')
}
