import { waitForDelay } from '../../../utils/waitForDelay'
import { NRC_RESPONSE_PENDING } from '../values/reply'
import { REQUESTS } from '../values/requests'
import type { ObdSession } from './openSession'

/** An ECU ignores requests while it erases its memory. */
const ERASE_DELAY_MS = 500

/** Asks every ECU to clear its codes, and resolves to whether one accepted. Only a new scan shows what was cleared. */
export const clearCodes = async (session: ObdSession): Promise<boolean> => {
  const reply = await session.requestReply(REQUESTS.clearCodes)
  const isAccepted = reply.kind === 'ok' || (reply.kind === 'negative' && reply.nrc === NRC_RESPONSE_PENDING)
  if (isAccepted) {
    await waitForDelay(ERASE_DELAY_MS)
  }
  return isAccepted
}
