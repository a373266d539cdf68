import type { Migration } from '../Database'

export const deadlinesMigration: Migration = {
  version: 6,
  sql: `
    CREATE TABLE deadlines (
      id TEXT PRIMARY KEY,
      vehicleId TEXT NOT NULL REFERENCES vehicles (id) ON DELETE CASCADE,
      type TEXT NOT NULL,
      dueDate TEXT NOT NULL,
      dueDateSetOn TEXT NOT NULL,
      reminderDaysJson TEXT NOT NULL,
      note TEXT NOT NULL,
      isDone INTEGER NOT NULL DEFAULT 0
    );
    CREATE INDEX deadlinesVehicle ON deadlines (vehicleId);
  `,
}
