import { formatHex } from '../frames/hex'
import type { CommandChannel } from '../transport/createCommandChannel'
import { PID_RANGE_SIZE } from '../values/decodePid'
import { decodeReply } from '../values/decodeReply'
import { PIDS, type PidName } from '../values/pids'
import type { Reply } from '../values/reply'
import { CURRENT_DATA_SERVICE } from '../values/requests'
import { negotiateProtocol, resetAdapter } from './negotiateProtocol'
import { requestWithRetries } from './retries'

export type ConnectStep = 'link' | 'adapter' | 'protocol' | 'fallbackProtocol' | 'reading'

/** A connection to one car. A request rejects with an ObdError once the channel has closed. */
export interface ObdSession {
  supportedPids: Set<string>
  /** Sends `command`, and again while the reply is damaged or the ECU is busy. */
  requestReply(command: string): Promise<Reply>
}

const readSupportedPids = async (requestReply: ObdSession['requestReply']): Promise<Set<string>> => {
  const supportedPids = new Set<string>()
  for (let basePid = 0; basePid === 0 || supportedPids.has(formatHex(basePid)); basePid += PID_RANGE_SIZE) {
    const reply = await requestReply(CURRENT_DATA_SERVICE + formatHex(basePid))
    // The last bit of the last bitmap stands for PID 100, which does not exist.
    const pids = reply.kind === 'supported' ? reply.pids.filter((pid) => pid.length === 2) : []
    pids.forEach((pid) => supportedPids.add(pid))
  }
  return supportedPids
}

/** Opens `channel` and connects to the car. After a rejection, the caller closes the channel. */
export const openSession = async (
  channel: CommandChannel,
  onStep?: (step: ConnectStep) => void,
): Promise<ObdSession> => {
  onStep?.('link')
  await channel.openChannel()
  onStep?.('adapter')
  await resetAdapter(channel)
  onStep?.('protocol')
  const format = await negotiateProtocol(channel, () => onStep?.('fallbackProtocol'))
  onStep?.('reading')

  const requestReply = (command: string): Promise<Reply> =>
    requestWithRetries(async () => decodeReply(command, await channel.sendCommand(command), format))
  return { requestReply, supportedPids: await readSupportedPids(requestReply) }
}

export const supportsPid = (session: ObdSession, name: PidName): boolean => session.supportedPids.has(PIDS[name].pid)

/** Returns null when the car does not support the PID or gives no value. */
export const readPid = async (
  session: ObdSession,
  name: PidName,
): Promise<{ value: number; saturated: boolean } | null> => {
  const reply = supportsPid(session, name) ? await session.requestReply(CURRENT_DATA_SERVICE + PIDS[name].pid) : null
  return reply?.kind === 'value' ? { value: reply.value, saturated: reply.saturated } : null
}
