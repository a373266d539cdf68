import type { NewsItem, NoticeCursor, QrNotice } from '@/domain/notices/notice'
import type { Database } from './Database'

type NewsRow = Omit<NewsItem, 'texts'> & { textsJson: string }

const QR_NOTICE_COLUMNS = 'id, vehicleId, reason, sentAt'

export const getCursor = async (database: Database): Promise<NoticeCursor> =>
  (await database.selectRows<NoticeCursor>('SELECT * FROM noticeCursor'))[0]

/** Stores a page and moves the cursor in one transaction. Skips a stored notice and one of a deleted vehicle. */
export const savePage = (database: Database, qrNotices: QrNotice[], news: NewsItem[]): Promise<void> =>
  database.runTransaction(async (transaction) => {
    for (const { id, vehicleId, reason, sentAt } of qrNotices) {
      await transaction.runStatement(
        `INSERT OR IGNORE INTO qrNotices (${QR_NOTICE_COLUMNS}) SELECT ?, id, ?, ? FROM vehicles WHERE id = ?`,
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
  database.selectRows(`SELECT ${QR_NOTICE_COLUMNS} FROM qrNotices ORDER BY rowid DESC`)

export const listNews = async (database: Database): Promise<NewsItem[]> => {
  const rows = await database.selectRows<NewsRow>('SELECT * FROM news ORDER BY rowid DESC')
  return rows.map(({ textsJson, ...item }) => ({ ...item, texts: JSON.parse(textsJson) }))
}

export const listUnannouncedNotices = (database: Database): Promise<QrNotice[]> =>
  database.selectRows(`SELECT ${QR_NOTICE_COLUMNS} FROM qrNotices WHERE NOT isAnnounced ORDER BY rowid DESC`)

export const markAnnounced = (database: Database, ids: string[]): Promise<void> =>
  database.runStatement('UPDATE qrNotices SET isAnnounced = 1 WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(ids),
  ])

export const listReadIds = async (database: Database): Promise<string[]> =>
  (await database.selectRows<{ id: string }>('SELECT id FROM readNotices')).map(({ id }) => id)

export const markRead = (database: Database, ids: string[]): Promise<void> =>
  database.runStatement('INSERT OR IGNORE INTO readNotices SELECT value FROM json_each(?)', [JSON.stringify(ids)])
