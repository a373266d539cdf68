import type { Migration } from '../Database'

export const documentsMigration: Migration = {
  version: 8,
  sql: `
    CREATE TABLE documents (
      id TEXT PRIMARY KEY,
      vehicleId TEXT NOT NULL REFERENCES vehicles (id) ON DELETE CASCADE,
      type TEXT NOT NULL,
      photoPath TEXT NOT NULL,
      createdAt TEXT NOT NULL
    );
  `,
}
