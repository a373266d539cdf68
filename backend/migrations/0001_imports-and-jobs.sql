-- Up Migration

-- The last successful import of each dataset.
CREATE TABLE dataset_imports (
  dataset text PRIMARY KEY,
  origin text NOT NULL,
  imported_at timestamptz NOT NULL
);

-- Numbers the partitions of tables that an import replaces whole; see src/models/TableGeneration.ts.
CREATE SEQUENCE table_generation AS integer;

-- The schedule that all server instances share.
CREATE TABLE scheduled_jobs (
  name text PRIMARY KEY,
  next_run_at timestamptz NOT NULL
);

-- Down Migration

DROP TABLE scheduled_jobs, dataset_imports;
DROP SEQUENCE table_generation;
