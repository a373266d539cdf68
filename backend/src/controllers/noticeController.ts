import type { Response } from 'express'

import type { Controller } from '@/controllers/controller'
import { getInstallIdHash } from '@/middlewares/authentication'
import { findNews } from '@/models/News'
import { findQrNotices } from '@/models/QrNotice'
import { type NoticeFeed, noticeQuerySchema } from '@/schemas/noticeSchemas'
import { parseRequest } from '@/utils/parseRequest'

const PAGE_SIZE = 100

/** Aborts after `waitSeconds`, or when the response ends or the client disconnects. */
const createWaitSignal = (response: Response, waitSeconds: number): AbortSignal => {
  const controller = new AbortController()
  const timer = setTimeout(() => controller.abort(), waitSeconds * 1000)
  response.once('close', () => {
    clearTimeout(timer)
    controller.abort()
  })
  return controller.signal
}

export const getNotices: Controller<NoticeFeed> =
  ({ database, pushGateway, getCurrentTime }) =>
  async (request, response) => {
    const { afterQrNoticeId, afterNewsId, waitSeconds = 0 } = parseRequest(noticeQuerySchema, request.query)
    const installIdHash = getInstallIdHash(response)

    const readFeed = async (): Promise<NoticeFeed> => {
      const qrNotices = await findQrNotices(database, installIdHash, afterQrNoticeId, PAGE_SIZE)
      const news = await findNews(database, getCurrentTime(), afterNewsId, PAGE_SIZE)
      return { qrNotices, news, hasMore: qrNotices.length === PAGE_SIZE || news.length === PAGE_SIZE }
    }

    // Registered before the first read, so that a notice which commits just after that read still wakes the request.
    const pendingPush =
      waitSeconds > 0 && pushGateway.registerToken(installIdHash, createWaitSignal(response, waitSeconds))
    const feed = await readFeed()
    const isEmpty = feed.qrNotices.length === 0 && feed.news.length === 0
    const isWoken = isEmpty && (await pendingPush)
    response.set('Cache-Control', 'no-store').json(isWoken ? await readFeed() : feed)
  }
