import { subDays } from 'date-fns/subDays'
import type { Pool } from 'pg'

import { NEWS_LIFETIME_DAYS } from '@/domain/notices'
import type { NewsItem, NewsTexts } from '@/schemas/noticeSchemas'
import type { Queryable } from '@/utils/database'
import { withTransaction } from '@/utils/withTransaction'

/** Returns false, and stores nothing, if a current item has the same `texts`. */
export const insertNews = (database: Pool, texts: NewsTexts, now: Date): Promise<boolean> =>
  withTransaction(database, async (transaction) => {
    // One writer at a time, so items commit in the order of their sequence numbers. Readers are not blocked.
    await transaction.query('LOCK TABLE news IN EXCLUSIVE MODE')
    const { rowCount } = await transaction.query(
      `INSERT INTO news (texts, published_at) SELECT $1::jsonb, $2
       WHERE NOT EXISTS (SELECT FROM news WHERE texts = $1::jsonb AND published_at > $3)`,
      [texts, now, subDays(now, NEWS_LIFETIME_DAYS)],
    )
    return rowCount === 1
  })

/** An unknown `afterId` lists every current item. */
export const findNews = async (
  database: Queryable,
  now: Date,
  afterId: string | undefined,
  limit: number,
): Promise<NewsItem[]> => {
  const { rows } = await database.query({
    name: 'find-news',
    text: `SELECT id, texts, published_at AS "publishedAt" FROM news
           WHERE published_at > $1 AND sequence_number > coalesce((SELECT sequence_number FROM news WHERE id = $2), 0)
           ORDER BY sequence_number LIMIT $3`,
    values: [subDays(now, NEWS_LIFETIME_DAYS), afterId, limit],
  })
  return rows.map((row) => ({ ...row, publishedAt: row.publishedAt.toISOString() }))
}
