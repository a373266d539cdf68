import type { Migration } from '../Database'

export const garageMigration: Migration = {
  version: 1,
  sql: `
    CREATE TABLE vehicles (
      id TEXT PRIMARY KEY,
      vin TEXT,
      frameNo TEXT,
      make TEXT NOT NULL,
      model TEXT NOT NULL,
      year INTEGER NOT NULL,
      engineCc INTEGER NOT NULL,
      fuel TEXT NOT NULL,
      mileage INTEGER,
      mileageUnit TEXT NOT NULL,
      steeringSide TEXT NOT NULL,
      bodyType TEXT NOT NULL,
      isPrimary INTEGER NOT NULL,
      createdAt TEXT NOT NULL
    );
    CREATE UNIQUE INDEX vehiclesPrimary ON vehicles (isPrimary) WHERE isPrimary = 1;

    CREATE TABLE valuations (
      vehicleId TEXT NOT NULL REFERENCES vehicles (id) ON DELETE CASCADE,
      subject TEXT NOT NULL,
      computedOn TEXT NOT NULL,
      computedAt TEXT NOT NULL,
      medianGel REAL,
      listingCount INTEGER NOT NULL,
      detailsJson TEXT NOT NULL,
      PRIMARY KEY (vehicleId, subject, computedOn)
    );
  `,
}
