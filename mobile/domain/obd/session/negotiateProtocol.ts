import type { Bus, ReplyFormat } from '../frames/ecuMessage'
import type { CommandChannel } from '../transport/createCommandChannel'
import { ObdError } from '../transport/ObdError'
import { decodeReply } from '../values/decodeReply'
import type { Reply } from '../values/reply'
import { REQUESTS } from '../values/requests'
import { requestWithRetries } from './retries'

/** A search through every protocol includes several slow K-line initialisations. */
const SEARCH_TIMEOUT_MS = 30_000
const WITH_HEADERS: ReplyFormat = { bus: null, hasHeaders: true }
const WITHOUT_HEADERS: ReplyFormat = { bus: null, hasHeaders: false }

/** No line feeds, no spaces, headers on, automatic protocol. The decoder copes with a clone that ignores any of them. */
const SETUP_COMMANDS = ['ATL0', 'ATS0', 'ATH1', 'ATSP0']

/** K-line at 9,600 baud with ECU address 13, for Japanese-market cars that the automatic search misses. */
const FALLBACK_SETUPS = [
  ['ATIB96', 'ATIIA13', 'ATSH8213F0', 'ATSP4'],
  ['ATIB96', 'ATIIA13', 'ATSH8113F1', 'ATSPA4', 'ATSW00'],
]

const sendAtCommand = (channel: CommandChannel, command: string): Promise<Reply> =>
  requestWithRetries(async () => decodeReply(command, await channel.sendCommand(command), WITHOUT_HEADERS))

const sendAtCommands = async (channel: CommandChannel, commands: string[]): Promise<void> => {
  for (const command of commands) {
    await channel.sendCommand(command)
  }
}

export const resetAdapter = async (channel: CommandChannel): Promise<void> => {
  const resetReply = await sendAtCommand(channel, 'ATZ')
  const echoReply = await sendAtCommand(channel, 'ATE0')
  if (resetReply.kind !== 'identity' && echoReply.kind !== 'ok') {
    throw new ObdError('unsupportedDevice', 'The device acknowledged neither ATZ nor ATE0')
  }
  await sendAtCommands(channel, SETUP_COMMANDS)
}

const readBus = async (channel: CommandChannel): Promise<Bus | null> => {
  const reply = await sendAtCommand(channel, 'ATDPN')
  if (reply.kind !== 'protocol' || reply.number === '0') {
    return null
  }
  return /[1-5]/.test(reply.number) ? 'legacy' : 'can'
}

/** Returns null when no ECU answers. Clones ignore ATH1 and misreport the protocol, so the answer itself decides. */
const probeFormat = async (channel: CommandChannel): Promise<ReplyFormat | null> => {
  let replyText = ''
  const decodeProbe = (format: ReplyFormat): Reply => decodeReply(REQUESTS.supportedPids, replyText, format)
  const fitsProbe = (format: ReplyFormat): boolean => decodeProbe(format).kind !== 'error'

  const reply = await requestWithRetries(async () => {
    replyText = await channel.sendCommand(REQUESTS.supportedPids, SEARCH_TIMEOUT_MS)
    return decodeProbe(fitsProbe(WITH_HEADERS) ? WITH_HEADERS : WITHOUT_HEADERS)
  })
  if (reply.kind === 'error') {
    return null
  }
  const reportedFormat = { bus: await readBus(channel), hasHeaders: fitsProbe(WITH_HEADERS) }
  return fitsProbe(reportedFormat) ? reportedFormat : WITH_HEADERS
}

/** Finds the protocol on which the car answers. `onFallback` is called when the automatic search has failed. */
export const negotiateProtocol = async (channel: CommandChannel, onFallback: () => void): Promise<ReplyFormat> => {
  const automaticFormat = await probeFormat(channel)
  if (automaticFormat) {
    return automaticFormat
  }
  onFallback()
  for (const commands of FALLBACK_SETUPS) {
    await sendAtCommands(channel, commands)
    const format = await probeFormat(channel)
    if (format) {
      return format
    }
  }
  // The adapter keeps the last ATSP value after power-off.
  await channel.sendCommand('ATSP0')
  throw new ObdError('ignitionOff', `No ECU answered ${REQUESTS.supportedPids} on any protocol`)
}
