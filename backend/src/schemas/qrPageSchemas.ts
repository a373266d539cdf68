import type { ResponseConfig, RouteConfig } from '@asteasolutions/zod-to-openapi'
import { z } from 'zod'

import { LANGUAGES, NOTICES_PER_HOUR } from '@/domain/notices'
import { noticeReasonSchema } from '@/schemas/noticeSchemas'

/** The format of a nanoid, which holds 126 random bits. */
export const qrTokenSchema = z.string().regex(/^[\w-]{21}$/)

export const noticeFormSchema = z.object({
  reason: noticeReasonSchema,
  submissionId: z.uuid().optional().describe('A repeat with the same submissionId and reason stores nothing.'),
})

export type NoticeForm = z.infer<typeof noticeFormSchema>

const describeHtmlResponse = (description: string): ResponseConfig => ({
  description,
  content: { 'text/html': { schema: z.string() } },
})

const pageRequest = {
  params: z.object({ token: qrTokenSchema }),
  query: z.object({ lang: z.enum(LANGUAGES).optional().describe('Overrides the Accept-Language header.') }),
}

const pageErrorResponses = {
  404: describeHtmlResponse('The card is paused, replaced, deleted or unknown. The page does not say which.'),
  429: {
    ...describeHtmlResponse(`The card has received ${NOTICES_PER_HOUR} notices in the last hour.`),
    headers: z.object({ 'Retry-After': z.int().describe('Seconds until the card accepts a notice.') }),
  },
  500: describeHtmlResponse('The server failed.'),
  503: describeHtmlResponse('The database is unavailable.'),
}

export const qrPagePaths: RouteConfig[] = [
  {
    method: 'get',
    path: '/qr/{token}',
    operationId: 'getNoticeForm',
    summary: 'Serves the page that a passer-by opens',
    security: [],
    request: pageRequest,
    responses: { 200: describeHtmlResponse('The form.'), ...pageErrorResponses },
  },
  {
    method: 'post',
    path: '/qr/{token}/notice',
    operationId: 'sendNotice',
    summary: "Sends a preset notice to a card's owner",
    security: [],
    request: {
      ...pageRequest,
      body: { required: true, content: { 'application/x-www-form-urlencoded': { schema: noticeFormSchema } } },
    },
    responses: {
      303: { description: 'The notice is stored. Location is the confirmation page.' },
      400: describeHtmlResponse('The body is invalid. The page is the form.'),
      ...pageErrorResponses,
    },
  },
  {
    method: 'get',
    path: '/qr/{token}/sent',
    operationId: 'getNoticeConfirmation',
    summary: 'Serves the confirmation page, which a reload does not submit again',
    security: [],
    request: pageRequest,
    responses: { 200: describeHtmlResponse('The confirmation.'), 404: pageErrorResponses[404] },
  },
]
