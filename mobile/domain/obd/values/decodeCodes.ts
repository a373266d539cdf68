import type { Bus } from '../frames/ecuMessage'
import { formatHex } from '../frames/hex'
import { createErrorReply, type Reply } from './reply'

/** Indexed by the top two bits of a code. */
export const SYSTEM_LETTERS = 'PCBU'

/** Returns two bytes a code, or null when `payload` is truncated. Only CAN puts a count before the codes. */
const getCodeBytes = (payload: number[], bus: Bus): number[] | null => {
  if (bus === 'can') {
    const [codeCount, ...bytes] = payload
    return payload.length > 0 && bytes.length >= codeCount * 2 ? bytes.slice(0, codeCount * 2) : null
  }
  if (payload.every((byte) => byte === 0)) {
    return []
  }
  return payload.length % 2 === 0 ? payload : null
}

/** Lists the codes of every ECU, in order of arrival. The code 0000 is padding. */
export const decodeCodes = (payloads: number[][], bus: Bus): Reply => {
  const codes: string[] = []
  for (const payload of payloads) {
    const bytes = getCodeBytes(payload, bus)
    if (!bytes) {
      return createErrorReply('INCOMPLETE')
    }
    for (let index = 0; index < bytes.length; index += 2) {
      const codeBits = (bytes[index] << 8) | bytes[index + 1]
      if (codeBits !== 0) {
        codes.push(SYSTEM_LETTERS[codeBits >> 14] + formatHex(codeBits & 0x3fff, 4))
      }
    }
  }
  return { kind: 'codes', codes }
}
