import { isDeepStrictEqual } from 'node:util'
import { z } from 'zod'
import { createRandom } from '../../../mobile/dev/simulation/gpsNoise'
import type { Bus } from '../../../mobile/domain/obd/frames/ecuMessage'
import { createCommandChannel } from '../../../mobile/domain/obd/transport/createCommandChannel'
import type { ObdLinkListener } from '../../../mobile/domain/obd/transport/ObdLink'
import { decodeReply } from '../../../mobile/domain/obd/values/decodeReply'
import { createErrorReply, type Reply } from '../../../mobile/domain/obd/values/reply'
import type { CaseResult } from '../evaluation'

export const elm327CaseSchema = z.object({
  id: z.string(),
  /** `can11`, `can29`, `none` for an unknown protocol, or the name of an older one. */
  protocol: z.string(),
  headers: z.boolean(),
  command: z.string(),
  raw: z.string(),
  expected: z.record(z.string(), z.unknown()),
})

type Elm327Case = z.infer<typeof elm327CaseSchema>

const BLE_PACKET_SIZE = 20
const RANDOM_SPLIT_COUNT = 20
const CELSIUS = /^(°|deg ?)?c(elsius)?$/i

const getBus = (protocol: string): Bus | null => {
  if (protocol === 'none') {
    return null
  }
  return protocol.startsWith('can') ? 'can' : 'legacy'
}

const splitText = (text: string, getChunkSize: () => number): string[] => {
  const chunks: string[] = []
  for (let index = 0; index < text.length; index += chunks[chunks.length - 1].length) {
    chunks.push(text.slice(index, index + getChunkSize()))
  }
  return chunks
}

/** The whole text, single bytes, BLE packets, and seeded random sizes. */
const listSplits = (text: string): string[][] => {
  const getRandom = createRandom(1)
  const getRandomSize = (): number => Math.ceil(getRandom() * BLE_PACKET_SIZE)
  return [
    [text],
    splitText(text, () => 1),
    splitText(text, () => BLE_PACKET_SIZE),
    ...Array.from({ length: RANDOM_SPLIT_COUNT }, () => splitText(text, getRandomSize)),
  ]
}

/** Passes `chunks` through the app's command channel and decoder. The link closes after the last chunk. */
const replayChunks = async ({ command, protocol, headers }: Elm327Case, chunks: string[]): Promise<Reply> => {
  let listener: ObdLinkListener
  const channel = createCommandChannel({
    openConnection: async (linkListener) => {
      listener = linkListener
    },
    writeText: async () => {
      chunks.forEach((chunk) => listener.onText(chunk))
      setImmediate(listener.onClose)
    },
    closeConnection: () => undefined,
  })
  await channel.openChannel()
  return channel.sendCommand(command).then(
    (replyText) => decodeReply(command, replyText, { bus: getBus(protocol), hasHeaders: headers }),
    () => createErrorReply('INCOMPLETE'),
  )
}

/** A fraction such as 100/255 is compared to as many decimals as the case states. Celsius has several spellings. */
const isFieldEqual = (actual: unknown, expected: unknown): boolean => {
  if (typeof actual === 'number' && typeof expected === 'number' && !Number.isInteger(expected)) {
    return Number(actual.toFixed(String(expected).split('.')[1].length)) === expected
  }
  return actual === '°C' ? CELSIUS.test(String(expected)) : isDeepStrictEqual(actual, expected)
}

/** A reply that the decoder declares unreadable is unanswered. Any other difference, under any split, is a mismatch. */
export const scoreElm327Case = async (elmCase: Elm327Case): Promise<CaseResult> => {
  const replies = await Promise.all(listSplits(elmCase.raw).map((chunks) => replayChunks(elmCase, chunks)))
  const [reply] = replies
  if (!replies.every((otherReply) => isDeepStrictEqual(otherReply, reply))) {
    return { outcome: 'mismatch', description: `${elmCase.id}: the result depends on how the reply is split` }
  }

  const description = `${elmCase.id}: expected ${JSON.stringify(elmCase.expected)}, got ${JSON.stringify(reply)}`
  const actualFields = new Map(Object.entries(reply))
  if (Object.entries(elmCase.expected).every(([name, expected]) => isFieldEqual(actualFields.get(name), expected))) {
    return { outcome: 'match', description }
  }
  const isUnreadable = reply.kind === 'error' && (reply.error === 'MALFORMED' || reply.error === 'INCOMPLETE')
  return { outcome: isUnreadable ? 'unanswered' : 'mismatch', description }
}
