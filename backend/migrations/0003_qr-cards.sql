-- Up Migration

CREATE TABLE qr_cards (
  install_id_hash text NOT NULL,
  -- A random id that the app generates. It says nothing about the vehicle.
  vehicle_id uuid NOT NULL,
  token text NOT NULL UNIQUE,
  is_active boolean NOT NULL DEFAULT true,
  PRIMARY KEY (install_id_hash, vehicle_id)
);

CREATE TABLE qr_notices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- For one install this is also the commit order; see src/models/QrNotice.ts.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  install_id_hash text NOT NULL,
  vehicle_id uuid NOT NULL,
  -- The token that the sender scanned. A replacement card starts with a limit of its own.
  card_token text NOT NULL,
  submission_id uuid,
  reason text NOT NULL,
  sent_at timestamptz NOT NULL,
  FOREIGN KEY (install_id_hash, vehicle_id) REFERENCES qr_cards ON DELETE CASCADE,
  UNIQUE (card_token, submission_id, reason)
);

CREATE INDEX qr_notices_feed ON qr_notices (install_id_hash, sequence_number);
CREATE INDEX qr_notices_limit ON qr_notices (card_token, sent_at);

-- Down Migration

DROP TABLE qr_notices, qr_cards;
