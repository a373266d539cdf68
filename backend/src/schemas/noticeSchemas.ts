import type { RouteConfig } from '@asteasolutions/zod-to-openapi'
import { z } from 'zod'

import { NEWS_LIFETIME_DAYS, NOTICE_REASONS } from '@/domain/notices'
import { describeJsonResponse, errorResponses } from '@/schemas/errorSchemas'
import { timestampSchema, toQueryInteger } from '@/schemas/fieldSchemas'

/** Below the 30 s after which common proxies end a silent request. */
const MAX_WAIT_SECONDS = 25
const MAX_TITLE_LENGTH = 80
const MAX_BODY_LENGTH = 600

export const noticeReasonSchema = z.enum(NOTICE_REASONS).meta({ id: 'NoticeReason' })

const newsTextSchema = z
  .strictObject({
    title: z.string().trim().min(1).max(MAX_TITLE_LENGTH),
    body: z.string().trim().min(1).max(MAX_BODY_LENGTH),
  })
  .meta({ id: 'NewsText' })

export const newsTextsSchema = z.strictObject({ ka: newsTextSchema, en: newsTextSchema, ru: newsTextSchema })

const newsItemSchema = z
  .object({ id: z.uuid(), texts: newsTextsSchema, publishedAt: timestampSchema })
  .meta({ id: 'NewsItem' })

const qrNoticeSchema = z
  .object({ id: z.uuid(), vehicleId: z.uuid(), reason: noticeReasonSchema, sentAt: timestampSchema })
  .meta({ id: 'QrNotice' })

const noticeFeedSchema = z
  .object({
    qrNotices: z.array(qrNoticeSchema),
    news: z.array(newsItemSchema).describe(`Published in the last ${NEWS_LIFETIME_DAYS} days.`),
    hasMore: z.boolean().describe('True when a list fills a page, so that another request may return more.'),
  })
  .meta({ id: 'NoticeFeed' })

const cursorSchema = z
  .uuid()
  .optional()
  .describe('The last id received. Without it, or if the server does not know it, the list starts from the beginning.')

export const noticeQuerySchema = z.object({
  afterQrNoticeId: cursorSchema,
  afterNewsId: cursorSchema,
  waitSeconds: toQueryInteger(z.int().min(0).max(MAX_WAIT_SECONDS))
    .optional()
    .describe('If there is nothing new, the response waits up to this long for a QR notice.'),
})

export type NewsTexts = z.infer<typeof newsTextsSchema>
export type NewsItem = z.infer<typeof newsItemSchema>
export type QrNotice = z.infer<typeof qrNoticeSchema>
export type NoticeFeed = z.infer<typeof noticeFeedSchema>

export const noticePaths: RouteConfig[] = [
  {
    method: 'get',
    path: '/notices',
    operationId: 'getNotices',
    summary: "Lists the notices of this install's cards and the news, oldest first",
    request: { query: noticeQuerySchema },
    responses: { 200: describeJsonResponse('One page of each list.', noticeFeedSchema), ...errorResponses },
  },
]
