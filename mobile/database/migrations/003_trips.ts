import type { Migration } from '../Database'

export const tripsMigration: Migration = { version: 3, sql: '' }
