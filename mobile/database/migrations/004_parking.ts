import type { Migration } from '../Database'

export const parkingMigration: Migration = { version: 4, sql: '' }
