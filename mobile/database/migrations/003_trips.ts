import type { Migration } from '../Database'

export const tripsMigration: Migration = {
  version: 3,
  sql: `
    CREATE TABLE trips (
      id TEXT PRIMARY KEY,
      startedAt TEXT NOT NULL,
      destLat REAL NOT NULL,
      destLon REAL NOT NULL,
      distanceM INTEGER NOT NULL DEFAULT 0,
      routePositionM INTEGER NOT NULL DEFAULT 0,
      completed INTEGER NOT NULL DEFAULT 0
    );

    -- At most one row. It is apart from trips, so that saving the progress does not rewrite the route.
    CREATE TABLE activeTrip (
      tripId TEXT PRIMARY KEY REFERENCES trips (id) ON DELETE CASCADE,
      label TEXT NOT NULL,
      detail TEXT,
      routeJson TEXT NOT NULL
    );
  `,
}
