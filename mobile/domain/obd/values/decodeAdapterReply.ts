import { compactText } from '../frames/replyLines'
import { createErrorReply, type Reply } from './reply'

const IDENTITY_COMMANDS = ['ATZ', 'ATWS', 'ATI', 'AT@1']
const IDENTITY = /[A-Z]{3}[ -~]*$/i
const VOLTAGE = /^\d{1,2}(?:\.\d+V?|V)$/
/** `A` before the number means that the adapter found the protocol by searching. */
const PROTOCOL = /^(A?)([0-9A-C])$/

const decodeLine = (command: string, line: string): Reply | null => {
  const text = compactText(line)
  if (command === 'ATRV') {
    return VOLTAGE.test(text) ? { kind: 'value', value: parseFloat(text), unit: 'V', saturated: false } : null
  }
  if (command === 'ATDPN') {
    const match = PROTOCOL.exec(text)
    return match && { kind: 'protocol', number: match[2], automatic: match[1] === 'A' }
  }
  const identity = IDENTITY_COMMANDS.includes(command) && IDENTITY.exec(line)
  if (identity) {
    return { kind: 'identity', text: identity[0] }
  }
  return text === 'OK' ? { kind: 'ok' } : null
}

/** Decodes the answer to a compact AT `command`. The last line that fits wins, since stale output comes first. */
export const decodeAdapterReply = (command: string, lines: string[]): Reply => {
  const replies = lines.flatMap((line) => decodeLine(command, line) ?? []).reverse()
  return replies.find(({ kind }) => kind !== 'ok') ?? replies[0] ?? createErrorReply('MALFORMED')
}
