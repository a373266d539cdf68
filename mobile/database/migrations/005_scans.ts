import type { Migration } from '../Database'

export const scansMigration: Migration = {
  version: 5,
  sql: `
    CREATE TABLE scans (
      id TEXT PRIMARY KEY,
      vehicleId TEXT REFERENCES vehicles (id) ON DELETE CASCADE,
      scannedAt TEXT NOT NULL,
      verdict TEXT,
      detailsJson TEXT NOT NULL
    );
    CREATE INDEX scansByVehicle ON scans (vehicleId);
  `,
}
