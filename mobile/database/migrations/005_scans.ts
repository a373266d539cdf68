import type { Migration } from '../Database'

export const scansMigration: Migration = { version: 5, sql: '' }
