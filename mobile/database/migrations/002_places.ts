import type { Migration } from '../Database'

export const placesMigration: Migration = {
  version: 2,
  sql: `
    CREATE TABLE places (
      id TEXT PRIMARY KEY,
      kind TEXT NOT NULL,
      label TEXT NOT NULL,
      detail TEXT,
      lat REAL NOT NULL,
      lon REAL NOT NULL
    );
    CREATE UNIQUE INDEX placesKind ON places (kind) WHERE kind <> 'custom';
  `,
}
