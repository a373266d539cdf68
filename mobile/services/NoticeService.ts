import type { NoticeCursor } from '@/domain/notices/notice'
import type { ApiClient } from './apiClient'
import type { NoticeFeed } from './generated/types.gen'
import { zNoticeFeed } from './generated/zod.gen'

const RESPONSE_MARGIN_SECONDS = 8

export interface FeedOptions {
  /** If there is nothing new, the server holds the request this long. */
  waitSeconds?: number
  signal?: AbortSignal
}

export const getNotices = (
  apiClient: ApiClient,
  cursor: NoticeCursor,
  { waitSeconds = 0, signal }: FeedOptions = {},
): Promise<NoticeFeed> =>
  apiClient.sendRequest(
    {
      url: '/notices',
      params: { ...cursor, waitSeconds },
      signal,
      timeout: (waitSeconds + RESPONSE_MARGIN_SECONDS) * 1000,
      // The long poll has a backoff of its own.
      'axios-retry': { retries: 0 },
    },
    zNoticeFeed,
  )
