-- Up Migration

CREATE TABLE news (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Also the commit order; see src/models/News.ts.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY UNIQUE,
  -- A title and a body for each language.
  texts jsonb NOT NULL,
  published_at timestamptz NOT NULL
);

-- Down Migration

DROP TABLE news;
