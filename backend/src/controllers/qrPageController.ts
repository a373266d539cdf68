import { randomUUID } from 'node:crypto'

import type { Request, Response } from 'express'

import type { Controller } from '@/controllers/controller'
import { NOTICES_PER_HOUR } from '@/domain/notices'
import { getPageContext } from '@/middlewares/qrPage'
import { type Admission, checkAdmission, insertQrNotice } from '@/models/QrNotice'
import { noticeFormSchema, qrTokenSchema } from '@/schemas/qrPageSchemas'
import { formatError, HttpError } from '@/utils/errors'
import { renderFormPage, renderStatusPage } from '@/views/qrPage'

const parseToken = (request: Request): string => {
  const { data: token } = qrTokenSchema.safeParse(request.params.token)
  if (!token) {
    throw new HttpError('not_found', 'token is malformed')
  }
  return token
}

const throwIfRefused = (admission: Admission, response: Response, now: Date): void => {
  if (admission.status === 'inactive') {
    throw new HttpError('not_found', 'No active card has this token')
  }
  if (admission.status === 'limited') {
    response.set('Retry-After', String(Math.ceil((admission.retryAt.getTime() - now.getTime()) / 1000)))
    throw new HttpError('rate_limited', `The limit of ${NOTICES_PER_HOUR} notices an hour is reached`)
  }
}

export const getNoticeForm: Controller<string> =
  ({ database, getCurrentTime }) =>
  async (request, response) => {
    const now = getCurrentTime()
    throwIfRefused(await checkAdmission(database, parseToken(request), now), response, now)
    response.send(renderFormPage(getPageContext(request), { submissionId: randomUUID(), isInvalid: false }))
  }

export const sendNotice: Controller<string> =
  ({ database, pushGateway, logger, getCurrentTime }) =>
  async (request, response) => {
    const token = parseToken(request)
    const context = getPageContext(request)
    const { data: form } = noticeFormSchema.safeParse(request.body)
    if (!form) {
      response.status(400).send(renderFormPage(context, { submissionId: randomUUID(), isInvalid: true }))
      return
    }

    const now = getCurrentTime()
    const admission = await insertQrNotice(database, token, now, form)
    throwIfRefused(admission, response, now)
    if (admission.status === 'accepted') {
      // The notice is committed, so the app's next sync finds it even if this fails.
      await pushGateway
        .deliverNotice({ pushToken: admission.card.installIdHash })
        .catch((error: unknown) => logger.warn(`Push delivery failed: ${formatError(error)}`))
    }
    response.redirect(303, `${context.cardPath}/sent?lang=${context.language}`)
  }

export const getNoticeConfirmation = (request: Request, response: Response<string>): void => {
  parseToken(request)
  response.send(renderStatusPage(getPageContext(request), { status: 'sent' }))
}
