import { createMessage, type ParsedMessage } from './ecuMessage'
import { parseHexBytes } from './hex'

/** Three header bytes, a service byte and a checksum. */
const MIN_FRAME_LENGTH = 5
const KWP_FORMAT_FLAG = 0x80
const KWP_LENGTH_MASK = 0x3f

/** Parses a J1850, ISO 9141-2 or KWP2000 frame with its header. The adapter has verified the checksum. */
export const parseLegacyLine = (line: string): ParsedMessage => {
  const frame = parseHexBytes(line)
  if (!frame || frame.length < MIN_FRAME_LENGTH) {
    return 'MALFORMED'
  }
  const [formatByte, , ecuAddress, ...bytes] = frame.slice(0, -1)
  if (!(formatByte & KWP_FORMAT_FLAG)) {
    return createMessage(ecuAddress, bytes)
  }
  // A KWP2000 format byte holds the length, or 0 when a length byte follows the addresses.
  const length = formatByte & KWP_LENGTH_MASK
  return length > 0 ? createMessage(ecuAddress, bytes, length) : createMessage(ecuAddress, bytes.slice(1), bytes[0])
}
