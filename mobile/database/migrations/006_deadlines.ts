import type { Migration } from '../Database'

export const deadlinesMigration: Migration = { version: 6, sql: '' }
