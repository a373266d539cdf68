import type { Migration } from '../Database'

export const parkingMigration: Migration = {
  version: 4,
  sql: `
    CREATE TABLE parkingSpot (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      lat REAL,
      lon REAL,
      accuracyM REAL,
      note TEXT NOT NULL,
      savedAt TEXT NOT NULL
    );
  `,
}
