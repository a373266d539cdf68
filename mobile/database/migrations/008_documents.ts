import type { Migration } from '../Database'

export const documentsMigration: Migration = { version: 8, sql: '' }
