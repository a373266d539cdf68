import { formatHex } from '@/domain/obd/frames/hex'
import { splitBytes } from './createSimulatedCar'
import type { Protocol } from './scenarios'

const SINGLE_FRAME_SIZE = 7
const FIRST_FRAME_SIZE = 6
/** The addresses of the engine and the transmission, except on 11-bit CAN. */
const ECU_ADDRESSES = [0x10, 0x18]

const formatBytes = (bytes: number[]): string => bytes.map((byte) => formatHex(byte)).join(' ')

const formatCanMessage = (bytes: number[], header: string | null): string[] => {
  if (bytes.length <= SINGLE_FRAME_SIZE) {
    return [header ? `${header} ${formatBytes([bytes.length, ...bytes])}` : formatBytes(bytes)]
  }
  const parts = [bytes.slice(0, FIRST_FRAME_SIZE), ...splitBytes(bytes.slice(FIRST_FRAME_SIZE), SINGLE_FRAME_SIZE)]
  if (!header) {
    return [
      formatHex(bytes.length, 3),
      ...parts.map((part, index) => `${formatHex(index % 16, 1)}: ${formatBytes(part)}`),
    ]
  }
  return parts.map((part, index) => {
    const controlBytes = index === 0 ? [0x10 | (bytes.length >> 8), bytes.length & 0xff] : [0x20 | (index % 16)]
    return `${header} ${formatBytes([...controlBytes, ...part])}`
  })
}

/** Returns the lines that an ELM327 prints for one message. */
export const formatMessage = (bytes: number[], ecuIndex: number, protocol: Protocol, hasHeaders: boolean): string[] => {
  const ecuAddress = ECU_ADDRESSES[ecuIndex]
  if (protocol === 'can11' || protocol === 'can29') {
    const header = protocol === 'can11' ? formatHex(0x7e8 + ecuIndex) : formatBytes([0x18, 0xda, 0xf1, ecuAddress])
    return formatCanMessage(bytes, hasHeaders ? header : null)
  }
  const frame = [...(protocol === 'kwp' ? [0x80 | bytes.length, 0xf1] : [0x48, 0x6b]), ecuAddress, ...bytes]
  const checksum = frame.reduce((sum, byte) => sum + byte) % 256
  return [formatBytes(hasHeaders ? [...frame, checksum] : bytes)]
}
