import type { Migration } from '../Database'

export const importCostsMigration: Migration = { version: 9, sql: '' }
