import type { EcuMessage, ReplyFormat } from '../frames/ecuMessage'
import { formatHex, parseHexBytes } from '../frames/hex'
import { parseMessages, type ParsedReply } from '../frames/parseMessages'
import { compactText, findAdapterError, listDataLines, splitReplyLines } from '../frames/replyLines'
import { decodeAdapterReply } from './decodeAdapterReply'
import { decodeCodes } from './decodeCodes'
import { decodePid } from './decodePid'
import { decodeStatus } from './decodeStatus'
import { decodeVin } from './decodeVin'
import { createErrorReply, isBusyNrc, NRC_RESPONSE_PENDING, type Reply } from './reply'
import { CURRENT_DATA_SERVICE, REQUESTS } from './requests'

const POSITIVE_RESPONSE_OFFSET = 0x40
const NEGATIVE_RESPONSE = 0x7f
/** The service and an optional PID. A further digit only tells the adapter how many answers to wait for. */
const OBD_REQUEST = /^(?:[0-9A-F]{2}){1,2}/

/** Returns the positive answers without their service and PID bytes. Answers to any other request are dropped. */
const selectAnswers = (messages: EcuMessage[], service: number, pid: number | undefined): EcuMessage[] =>
  messages
    .filter(({ bytes }) => bytes[0] === service + POSITIVE_RESPONSE_OFFSET && (pid === undefined || bytes[1] === pid))
    .map(({ ecuAddress, bytes }) => ({ ecuAddress, bytes: bytes.slice(pid === undefined ? 1 : 2) }))

/** Returns null unless the message is a negative response to `service`. */
const getNrc = ({ bytes }: EcuMessage, service: number): string | null =>
  bytes[0] === NEGATIVE_RESPONSE && bytes[1] === service && bytes.length > 2 ? formatHex(bytes[2]) : null

const findNegativeReply = (messages: EcuMessage[], service: number): Reply | null => {
  const responseCodes = messages.flatMap((message) => getNrc(message, service) ?? [])
  const nrc = responseCodes.find((code) => code !== NRC_RESPONSE_PENDING) ?? responseCodes[0]
  return nrc ? { kind: 'negative', service: formatHex(service), nrc } : null
}

/** Sets `hasBusyEcu` on a merged reply when the last message of an ECU says that it is busy. */
const markBusyEcu = (reply: Reply, messages: EcuMessage[], service: number): Reply => {
  const lastMessages = new Map(messages.map((message) => [message.ecuAddress, message]))
  const hasBusyEcu = [...lastMessages.values()].flatMap((message) => getNrc(message, service) ?? []).some(isBusyNrc)
  return hasBusyEcu && (reply.kind === 'codes' || reply.kind === 'status') ? { ...reply, hasBusyEcu } : reply
}

const decodeMessages = (request: string, { bus, messages, frameError }: ParsedReply): Reply => {
  const [service, pid] = parseHexBytes(request) ?? []
  const answers = selectAnswers(messages, service, pid)
  const frameErrorReply = frameError && createErrorReply(frameError)
  if (answers.length === 0) {
    return frameErrorReply ?? findNegativeReply(messages, service) ?? createErrorReply('MALFORMED')
  }

  // Codes and status combine every ECU, so a damaged message could hide a fault. One intact answer serves the rest.
  const payloads = answers.map(({ bytes }) => bytes)
  switch (request) {
    case REQUESTS.storedCodes:
    case REQUESTS.pendingCodes:
    case REQUESTS.permanentCodes:
      return frameErrorReply ?? markBusyEcu(decodeCodes(payloads, bus), messages, service)
    case REQUESTS.status:
      return frameErrorReply ?? markBusyEcu(decodeStatus(payloads), messages, service)
    case REQUESTS.clearCodes:
      return { kind: 'ok' }
    case REQUESTS.vin:
      return decodeVin(answers)
    default:
      return request.startsWith(CURRENT_DATA_SERVICE) && pid !== undefined
        ? decodePid(pid, answers)
        : createErrorReply('MALFORMED')
  }
}

/** Decodes `replyText`, the adapter's output between `command` and the prompt. Never throws. */
export const decodeReply = (command: string, replyText: string, format: ReplyFormat): Reply => {
  const compactCommand = compactText(command)
  const lines = splitReplyLines(replyText, command)
  const compactLines = lines.map(compactText)
  const dataLines = listDataLines(compactLines)
  const adapterError = findAdapterError(compactLines)
  // Clones print NO DATA after an answer, when no further ECU speaks.
  if (adapterError && (adapterError !== 'NO_DATA' || dataLines.length === 0)) {
    return createErrorReply(adapterError)
  }
  const request = OBD_REQUEST.exec(compactCommand)?.[0]
  return request ? decodeMessages(request, parseMessages(dataLines, format)) : decodeAdapterReply(compactCommand, lines)
}
