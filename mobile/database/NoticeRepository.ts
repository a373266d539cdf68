import { z } from 'zod'
import { QR_NOTICE_REASONS, type NewsItem, type NoticeCursor, type QrNotice } from '@/domain/notices/notice'
import { LANGUAGES } from '@/domain/settings/settings'
import { instantSchema, jsonTextSchema } from './columnSchemas'
import type { Database } from './Database'

const cursorRowSchema = z.object({
  afterQrNoticeId: z.guid().nullable().catch(null),
  afterNewsId: z.guid().nullable().catch(null),
})

const qrNoticeRowSchema = z.object({
  id: z.string(),
  vehicleId: z.string(),
  reason: z.enum(QR_NOTICE_REASONS),
  sentAt: instantSchema,
})

const newsRowSchema = z
  .object({
    id: z.string(),
    textsJson: jsonTextSchema.pipe(z.record(z.enum(LANGUAGES), z.object({ title: z.string(), body: z.string() }))),
    publishedAt: instantSchema,
  })
  .transform(({ textsJson, ...columns }) => ({ ...columns, texts: textsJson }))

const readNoticeRowSchema = z.object({ id: z.string() }).transform(({ id }) => id)

/** The server refuses a malformed id, so a damaged one becomes null and its list is fetched from the beginning. */
export const getCursor = async (database: Database): Promise<NoticeCursor> =>
  (await database.selectRows(cursorRowSchema, 'SELECT * FROM noticeCursor'))[0]

/** Stores a page and moves the cursor in one transaction. Skips a stored notice and one of a deleted vehicle. */
export const savePage = (database: Database, qrNotices: QrNotice[], news: NewsItem[]): Promise<void> =>
  database.runTransaction(async (transaction) => {
    for (const { id, vehicleId, reason, sentAt } of qrNotices) {
      await transaction.runStatement(
        'INSERT OR IGNORE INTO qrNotices (id, vehicleId, reason, sentAt) SELECT ?, id, ?, ? FROM vehicles WHERE id = ?',
        [id, reason, sentAt, vehicleId],
      )
    }
    for (const { id, texts, publishedAt } of news) {
      await transaction.runStatement('INSERT OR IGNORE INTO news (id, textsJson, publishedAt) VALUES (?, ?, ?)', [
        id,
        JSON.stringify(texts),
        publishedAt,
      ])
    }
    await transaction.runStatement(
      'UPDATE noticeCursor SET afterQrNoticeId = coalesce(?, afterQrNoticeId), afterNewsId = coalesce(?, afterNewsId)',
      [qrNotices.at(-1)?.id ?? null, news.at(-1)?.id ?? null],
    )
  })

export const listQrNotices = (database: Database): Promise<QrNotice[]> =>
  database.selectRows(qrNoticeRowSchema, 'SELECT * FROM qrNotices ORDER BY rowid DESC')

export const listNews = (database: Database): Promise<NewsItem[]> =>
  database.selectRows(newsRowSchema, 'SELECT * FROM news ORDER BY rowid DESC')

export const listUnannouncedNotices = (database: Database): Promise<QrNotice[]> =>
  database.selectRows(qrNoticeRowSchema, 'SELECT * FROM qrNotices WHERE NOT isAnnounced ORDER BY rowid DESC')

export const markAnnounced = (database: Database, ids: string[]): Promise<void> =>
  database.runStatement('UPDATE qrNotices SET isAnnounced = 1 WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(ids),
  ])

export const listReadIds = (database: Database): Promise<string[]> =>
  database.selectRows(readNoticeRowSchema, 'SELECT id FROM readNotices')

export const markRead = (database: Database, ids: string[]): Promise<void> =>
  database.runStatement('INSERT OR IGNORE INTO readNotices SELECT value FROM json_each(?)', [JSON.stringify(ids)])
