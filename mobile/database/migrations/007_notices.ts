import type { Migration } from '../Database'

export const noticesMigration: Migration = { version: 7, sql: '' }
