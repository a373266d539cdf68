import type { ObdLink, ObdLinkListener } from '../transport/ObdLink'
import { REQUESTS } from '../values/requests'
import { CLEARED_SAMPLE_REPLIES, SAMPLE_REPLIES } from './sampleReplies'

/** Replays the sample car's replies, so that the free sample scan runs through the same session and decoder. */
export const createSampleLink = (): ObdLink => {
  const requestCounts = new Map<string, number>()
  let listener: ObdLinkListener | null = null

  const getReply = (command: string): string => {
    const requestCount = requestCounts.get(command) ?? 0
    requestCounts.set(command, requestCount + 1)
    const clearedReplies = requestCounts.has(REQUESTS.clearCodes) ? CLEARED_SAMPLE_REPLIES[command] : undefined
    const replies = clearedReplies ?? SAMPLE_REPLIES[command] ?? [command.startsWith('AT') ? 'OK' : 'NO DATA']
    return replies[requestCount % replies.length]
  }

  return {
    openConnection: async (linkListener) => {
      listener = linkListener
    },
    writeText: async (text) => listener?.onText(`${getReply(text.trim())}\r\r>`),
    closeConnection: () => {
      listener = null
    },
  }
}
