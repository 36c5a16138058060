-- Times are milliseconds since the Unix epoch.
-- The fill factor leaves room on each page, so that a position update touches no index.
CREATE TABLE live_sessions (
  id text COLLATE "C" PRIMARY KEY,
  token_hash bytea NOT NULL,
  expires_at_ms bigint NOT NULL,
  lat double precision,
  lon double precision,
  position_time_ms bigint,
  CHECK (num_nulls(lat, lon, position_time_ms) IN (0, 3))
) WITH (fillfactor = 70);

CREATE INDEX live_sessions_by_expiry ON live_sessions (expires_at_ms);
