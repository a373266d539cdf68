-- Up Migration

CREATE TYPE fuel AS ENUM ('petrol', 'diesel', 'hybrid', 'electric', 'lpg', 'cng');
CREATE TYPE steering_side AS ENUM ('left', 'right');

-- Has one partition, which every import replaces.
CREATE TABLE listings (
  id text COLLATE "C" NOT NULL,
  make text NOT NULL,
  model text NOT NULL,
  make_key text COLLATE "C" NOT NULL,
  model_key text COLLATE "C" NOT NULL,
  year integer NOT NULL,
  engine_cc integer NOT NULL,
  fuel fuel,
  mileage_km integer,
  price_gel integer NOT NULL CHECK (price_gel > 0),
  customs_cleared boolean,
  steering_side steering_side,
  url text,
  -- Equal for a listing and its reposts.
  fingerprint uuid NOT NULL,
  -- Millisecond precision, so that a page cursor represents it exactly.
  posted_at timestamptz(3) NOT NULL,
  last_seen_at timestamptz NOT NULL,
  is_awaiting_customs boolean NOT NULL GENERATED ALWAYS AS (customs_cleared IS FALSE) STORED,
  -- An unknown mileage sorts last.
  mileage_sort_key integer NOT NULL GENERATED ALWAYS AS (coalesce(mileage_km, 2147483647)) STORED,
  generation integer NOT NULL DEFAULT currval('table_generation'),
  PRIMARY KEY (id, generation)
) PARTITION BY LIST (generation);

-- Covers valuations, and searches that name a model or a rare make.
CREATE INDEX listings_model_index ON listings (make_key, model_key, year, engine_cc, is_awaiting_customs)
  INCLUDE (price_gel, last_seen_at, fuel, steering_side, posted_at, mileage_sort_key, id);

-- One index a sort order. Each carries the filter columns, so a search skips non-matching rows without reading them.
CREATE INDEX listings_posted_at_index ON listings
  (posted_at, id, make_key, year, price_gel, engine_cc, fuel, steering_side, is_awaiting_customs, last_seen_at);
CREATE INDEX listings_price_index ON listings
  (price_gel, id, make_key, year, engine_cc, fuel, steering_side, is_awaiting_customs, last_seen_at);
CREATE INDEX listings_year_index ON listings
  (year, id, make_key, price_gel, engine_cc, fuel, steering_side, is_awaiting_customs, last_seen_at);
CREATE INDEX listings_mileage_index ON listings
  (mileage_sort_key, id, make_key, year, price_gel, engine_cc, fuel, steering_side, is_awaiting_customs, last_seen_at);

CREATE INDEX listings_last_seen_at_index ON listings (last_seen_at);

-- Rollup of listings for the summary of a broad search. Every import rebuilds it.
CREATE TABLE listing_price_counts (
  -- NULL: all makes together.
  make_key text COLLATE "C",
  -- NULL: all engine sizes together.
  engine_cc integer,
  year integer NOT NULL,
  fuel fuel,
  steering_side steering_side,
  is_awaiting_customs boolean NOT NULL,
  -- Rounded down to a multiple of PRICE_BAND_GEL.
  price_gel integer NOT NULL,
  listing_count integer NOT NULL,
  generation integer NOT NULL DEFAULT currval('table_generation')
) PARTITION BY LIST (generation);

CREATE INDEX listing_price_counts_index ON listing_price_counts (make_key, engine_cc, year);

-- Down Migration

DROP TABLE listing_price_counts, listings;
DROP TYPE steering_side, fuel;
