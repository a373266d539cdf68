import type { Pool } from 'pg'

import { NOTICES_PER_HOUR } from '@/domain/notices'
import type { QrCardKey } from '@/models/QrCard'
import type { QrNotice } from '@/schemas/noticeSchemas'
import type { NoticeForm } from '@/schemas/qrPageSchemas'
import type { Queryable } from '@/utils/database'
import { withTransaction } from '@/utils/withTransaction'

/** Whether a card takes a notice. `duplicate` means that the same form was stored before. */
export type Admission =
  | { status: 'accepted'; card: QrCardKey }
  | { status: 'duplicate' }
  | { status: 'limited'; retryAt: Date }
  | { status: 'inactive' }

export const checkAdmission = async (
  database: Queryable,
  token: string,
  now: Date,
  form?: NoticeForm,
): Promise<Admission> => {
  const { rows } = await database.query({
    name: 'check-admission',
    text: `SELECT install_id_hash AS "installIdHash", vehicle_id AS "vehicleId",
             EXISTS (SELECT FROM qr_notices WHERE card_token = $1 AND submission_id = $3 AND reason = $4)
               AS "isDuplicate",
             (SELECT sent_at + interval '1 hour' FROM qr_notices
              WHERE card_token = $1 AND sent_at > $2::timestamptz - interval '1 hour'
              ORDER BY sent_at DESC OFFSET ${NOTICES_PER_HOUR - 1} LIMIT 1) AS "retryAt"
           FROM qr_cards WHERE token = $1 AND is_active`,
    values: [token, now, form?.submissionId, form?.reason],
  })
  if (rows.length === 0) {
    return { status: 'inactive' }
  }
  const { isDuplicate, retryAt, ...card } = rows[0]
  if (isDuplicate) {
    return { status: 'duplicate' }
  }
  return retryAt ? { status: 'limited', retryAt } : { status: 'accepted', card }
}

/**
 * Stores the notice if the card admits it. One lock for each install, held until the commit, makes the limit hold
 * across server instances. It also makes an install's notices commit in the order of their sequence numbers, so a
 * reader's cursor never passes a notice that is still uncommitted.
 */
export const insertQrNotice = async (
  database: Pool,
  token: string,
  now: Date,
  form: NoticeForm,
): Promise<Admission> => {
  // A refusal takes no lock, so a flood on one card cannot fill the connection pool with waiting transactions.
  const unlockedAdmission = await checkAdmission(database, token, now, form)
  if (unlockedAdmission.status !== 'accepted') {
    return unlockedAdmission
  }
  const { installIdHash, vehicleId } = unlockedAdmission.card

  return withTransaction(database, async (transaction) => {
    await transaction.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [installIdHash])
    const admission = await checkAdmission(transaction, token, now, form)
    if (admission.status === 'accepted') {
      await transaction.query(
        `INSERT INTO qr_notices (install_id_hash, vehicle_id, card_token, submission_id, reason, sent_at)
         VALUES ($1, $2, $3, $4, $5, $6)`,
        [installIdHash, vehicleId, token, form.submissionId, form.reason, now],
      )
    }
    return admission
  })
}

/** An `afterId` that is not one of this install's notices, as after a restore, lists from the beginning. */
export const findQrNotices = async (
  database: Queryable,
  installIdHash: string,
  afterId: string | undefined,
  limit: number,
): Promise<QrNotice[]> => {
  const { rows } = await database.query({
    name: 'find-qr-notices',
    text: `SELECT id, vehicle_id AS "vehicleId", reason, sent_at AS "sentAt" FROM qr_notices
           WHERE install_id_hash = $1 AND sequence_number >
             coalesce((SELECT sequence_number FROM qr_notices WHERE id = $2 AND install_id_hash = $1), 0)
           ORDER BY sequence_number LIMIT $3`,
    values: [installIdHash, afterId, limit],
  })
  return rows.map((row) => ({ ...row, sentAt: row.sentAt.toISOString() }))
}
