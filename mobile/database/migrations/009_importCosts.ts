import type { Migration } from '../Database'

export const importCostsMigration: Migration = {
  version: 9,
  sql: `
    CREATE TABLE customsEstimates (
      id TEXT PRIMARY KEY,
      vehicleId TEXT REFERENCES vehicles (id) ON DELETE SET NULL,
      year INTEGER NOT NULL,
      engineCc INTEGER NOT NULL,
      fuel TEXT NOT NULL,
      steeringSide TEXT NOT NULL,
      importDate TEXT NOT NULL,
      exciseTetri INTEGER NOT NULL,
      dutyTetri INTEGER NOT NULL,
      feesTetri INTEGER NOT NULL,
      totalTetri INTEGER NOT NULL,
      rateTableVersion TEXT NOT NULL,
      savedAt TEXT NOT NULL
    );

    CREATE TABLE auctionHistories (
      vin TEXT PRIMARY KEY,
      recordsJson TEXT NOT NULL,
      fetchedAt TEXT NOT NULL
    );
  `,
}
