import { nanoid } from 'nanoid'

import type { Queryable } from '@/utils/database'

const COLUMNS = 'vehicle_id AS "vehicleId", token, is_active AS "isActive"'
const KEY_CONDITION = 'install_id_hash = $1 AND vehicle_id = $2'

/** The owner is part of the key, so no query can reach the card of another install. */
export interface QrCardKey {
  installIdHash: string
  vehicleId: string
}

export interface QrCardRow {
  vehicleId: string
  token: string
  isActive: boolean
}

export const findQrCards = async (database: Queryable, installIdHash: string): Promise<QrCardRow[]> => {
  const { rows } = await database.query(`SELECT ${COLUMNS} FROM qr_cards WHERE install_id_hash = $1`, [installIdHash])
  return rows
}

/** Returns an existing card unchanged, so a request can be retried. */
export const insertQrCard = async (database: Queryable, key: QrCardKey): Promise<QrCardRow> => {
  const { rows } = await database.query(
    `INSERT INTO qr_cards (install_id_hash, vehicle_id, token) VALUES ($1, $2, $3)
     ON CONFLICT (install_id_hash, vehicle_id) DO UPDATE SET is_active = qr_cards.is_active
     RETURNING ${COLUMNS}`,
    [key.installIdHash, key.vehicleId, nanoid()],
  )
  return rows[0]
}

export const setQrCardActive = async (
  database: Queryable,
  key: QrCardKey,
  isActive: boolean,
): Promise<QrCardRow | undefined> => {
  const { rows } = await database.query(
    `UPDATE qr_cards SET is_active = $3 WHERE ${KEY_CONDITION} RETURNING ${COLUMNS}`,
    [key.installIdHash, key.vehicleId, isActive],
  )
  return rows[0]
}

export const replaceQrToken = async (database: Queryable, key: QrCardKey): Promise<QrCardRow | undefined> => {
  const { rows } = await database.query(
    `UPDATE qr_cards SET token = $3, is_active = true WHERE ${KEY_CONDITION} RETURNING ${COLUMNS}`,
    [key.installIdHash, key.vehicleId, nanoid()],
  )
  return rows[0]
}

export const removeQrCard = async (database: Queryable, key: QrCardKey): Promise<QrCardRow | undefined> => {
  const { rows } = await database.query(`DELETE FROM qr_cards WHERE ${KEY_CONDITION} RETURNING ${COLUMNS}`, [
    key.installIdHash,
    key.vehicleId,
  ])
  return rows[0]
}
