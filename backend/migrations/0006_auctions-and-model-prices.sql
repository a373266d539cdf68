-- Up Migration

CREATE TABLE auction_sales (
  vin text COLLATE "C" NOT NULL,
  sale_date date NOT NULL,
  auction text NOT NULL,
  primary_damage text,
  secondary_damage text,
  odometer_miles integer,
  title text,
  price_usd integer CHECK (price_usd > 0),
  make text NOT NULL,
  model text NOT NULL,
  make_key text COLLATE "C" NOT NULL,
  model_key text COLLATE "C" NOT NULL,
  year integer NOT NULL,
  engine_cc integer NOT NULL,
  fuel fuel,
  PRIMARY KEY (vin, sale_date)
);

-- Rollup of recent auction sales for the wallet. Every auction import rebuilds it.
CREATE TABLE auction_model_prices (
  make_key text COLLATE "C" NOT NULL,
  model_key text COLLATE "C" NOT NULL,
  year integer NOT NULL,
  engine_cc integer NOT NULL,
  fuel fuel NOT NULL,
  make text NOT NULL,
  model text NOT NULL,
  median_usd integer NOT NULL,
  sale_count integer NOT NULL,
  PRIMARY KEY (make_key, model_key, year, engine_cc, fuel)
);

-- Rollup of customs-cleared listings for the wallet. Every listing import rebuilds it.
CREATE TABLE listing_model_prices (
  make_key text COLLATE "C" NOT NULL,
  model_key text COLLATE "C" NOT NULL,
  year integer NOT NULL,
  make text NOT NULL,
  model text NOT NULL,
  median_gel integer NOT NULL,
  listing_count integer NOT NULL,
  -- The most common engine. NULL when most listings are right-hand drive.
  engine_cc integer,
  fuel fuel,
  last_seen_at timestamptz NOT NULL,
  PRIMARY KEY (make_key, model_key, year)
);

-- Down Migration

DROP TABLE listing_model_prices, auction_model_prices, auction_sales;
