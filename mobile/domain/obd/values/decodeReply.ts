import type { EcuMessage, ReplyFormat } from '../frames/ecuMessage'
import { formatHex, parseHexBytes } from '../frames/hex'
import { parseMessages, type ParsedReply } from '../frames/parseMessages'
import { compactText, findAdapterError, listDataLines, splitReplyLines } from '../frames/replyLines'
import { decodeAdapterReply } from './decodeAdapterReply'
import { decodeCodes } from './decodeCodes'
import { decodePid } from './decodePid'
import { decodeStatus } from './decodeStatus'
import { decodeVin } from './decodeVin'
import { createErrorReply, NRC_RESPONSE_PENDING, type Reply } from './reply'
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

const findNegativeReply = (messages: EcuMessage[], service: number): Reply | null => {
  const responseCodes = messages
    .filter(({ bytes }) => bytes[0] === NEGATIVE_RESPONSE && bytes[1] === service && bytes.length > 2)
    .map(({ bytes }) => formatHex(bytes[2]))
  const nrc = responseCodes.find((code) => code !== NRC_RESPONSE_PENDING) ?? responseCodes[0]
  return nrc ? { kind: 'negative', service: formatHex(service), nrc } : null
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
      return frameErrorReply ?? decodeCodes(payloads, bus)
    case REQUESTS.status:
      return frameErrorReply ?? decodeStatus(payloads)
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
