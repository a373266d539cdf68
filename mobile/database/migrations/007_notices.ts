import type { Migration } from '../Database'

export const noticesMigration: Migration = {
  version: 7,
  sql: `
    -- No foreign key: the row outlives its vehicle until the server has deleted the card.
    CREATE TABLE qrCards (
      vehicleId TEXT PRIMARY KEY,
      url TEXT NOT NULL,
      status TEXT NOT NULL,
      updatedAt TEXT NOT NULL
    );

    CREATE TABLE qrNotices (
      id TEXT PRIMARY KEY,
      vehicleId TEXT NOT NULL REFERENCES vehicles (id) ON DELETE CASCADE,
      reason TEXT NOT NULL,
      sentAt TEXT NOT NULL,
      isAnnounced INTEGER NOT NULL DEFAULT 0
    );

    CREATE TABLE news (
      id TEXT PRIMARY KEY,
      textsJson TEXT NOT NULL,
      publishedAt TEXT NOT NULL
    );

    CREATE TABLE noticeCursor (afterQrNoticeId TEXT, afterNewsId TEXT);
    INSERT INTO noticeCursor VALUES (NULL, NULL);

    -- Covers every kind of notice. A reminder has no row of its own: it is derived from its deadline.
    CREATE TABLE readNotices (id TEXT PRIMARY KEY);
  `,
}
