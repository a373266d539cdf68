import type { Response } from 'express'

import type { Config } from '@/config/env.config'
import type { Controller } from '@/controllers/controller'
import { getInstallIdHash } from '@/middlewares/authentication'
import {
  findQrCards,
  insertQrCard,
  type QrCardKey,
  type QrCardRow,
  removeQrCard,
  replaceQrToken,
  setQrCardActive,
} from '@/models/QrCard'
import { type QrCard, qrCardKeySchema, type QrCardList, qrCardUpdateSchema } from '@/schemas/qrCardSchemas'
import { HttpError } from '@/utils/errors'
import { parseRequest } from '@/utils/parseRequest'

const parseCardKey = (input: unknown, response: Response): QrCardKey => ({
  ...parseRequest(qrCardKeySchema, input),
  installIdHash: getInstallIdHash(response),
})

const requireCard = (row: QrCardRow | undefined): QrCardRow => {
  if (!row) {
    throw new HttpError('not_found', 'This install has no card for vehicleId')
  }
  return row
}

const toQrCard = (config: Config, { vehicleId, token, isActive }: QrCardRow): QrCard => ({
  vehicleId,
  url: `${config.PUBLIC_BASE_URL}/qr/${token}`,
  isActive,
})

export const listQrCards: Controller<QrCardList> =
  ({ config, database }) =>
  async (_request, response) => {
    const rows = await findQrCards(database, getInstallIdHash(response))
    response.json({ cards: rows.map((row) => toQrCard(config, row)) })
  }

export const createQrCard: Controller<QrCard> =
  ({ config, database }) =>
  async (request, response) => {
    response.json(toQrCard(config, await insertQrCard(database, parseCardKey(request.body, response))))
  }

export const updateQrCard: Controller<QrCard> =
  ({ config, database }) =>
  async (request, response) => {
    const { isActive } = parseRequest(qrCardUpdateSchema, request.body)
    const row = await setQrCardActive(database, parseCardKey(request.params, response), isActive)
    response.json(toQrCard(config, requireCard(row)))
  }

export const replaceQrCard: Controller<QrCard> =
  ({ config, database }) =>
  async (request, response) => {
    const row = await replaceQrToken(database, parseCardKey(request.params, response))
    response.json(toQrCard(config, requireCard(row)))
  }

export const deleteQrCard: Controller<void> =
  ({ database }) =>
  async (request, response) => {
    requireCard(await removeQrCard(database, parseCardKey(request.params, response)))
    response.status(204).end()
  }
