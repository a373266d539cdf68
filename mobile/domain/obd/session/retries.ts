import { waitForDelay } from '../../../utils/waitForDelay'
import { isBusyNrc, type Reply, type ReplyError } from '../values/reply'

const MAX_ATTEMPT_COUNT = 3
/** The channel discards what arrives meanwhile, which realigns commands and replies after a stale one. */
const RETRY_DELAY_MS = 200
const TRANSIENT_ERRORS: ReplyError[] = ['STOPPED', 'UNKNOWN_COMMAND', 'ADAPTER_ERROR', 'INCOMPLETE', 'MALFORMED']

/** The reply is damaged or lacks a busy ECU's answer, so another attempt may give more. */
export const isTransient = (reply: Reply): boolean =>
  (reply.kind === 'error' && TRANSIENT_ERRORS.includes(reply.error)) ||
  (reply.kind === 'negative' && isBusyNrc(reply.nrc)) ||
  'hasBusyEcu' in reply

/** The car ignored or refused the request, as opposed to an answer that was lost or damaged. */
export const isUnsupported = (reply: Reply): boolean =>
  reply.kind === 'error' ? reply.error === 'NO_DATA' : reply.kind === 'negative' && !isTransient(reply)

/** Repeats `sendRequest` while the reply is damaged or the ECU is busy, and returns the last reply. */
export const requestWithRetries = async (sendRequest: () => Promise<Reply>): Promise<Reply> => {
  let reply = await sendRequest()
  for (let attemptCount = 1; attemptCount < MAX_ATTEMPT_COUNT && isTransient(reply); attemptCount += 1) {
    await waitForDelay(RETRY_DELAY_MS)
    reply = await sendRequest()
  }
  return reply
}
