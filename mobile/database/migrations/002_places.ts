import type { Migration } from '../Database'

export const placesMigration: Migration = { version: 2, sql: '' }
