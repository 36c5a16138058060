CREATE TABLE places (
  id text COLLATE "C" PRIMARY KEY,
  name text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('settlement', 'peak')),
  region text,
  country text,
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  ele double precision
);

CREATE INDEX bundled_places_by_position ON places (lat, lon) WHERE id LIKE 'geonames-%';

-- The "C" collation makes a prefix a contiguous range of the index.
CREATE TABLE place_terms (
  place_id text COLLATE "C" NOT NULL REFERENCES places ON DELETE CASCADE,
  term text COLLATE "C" NOT NULL,
  score real NOT NULL
);

CREATE INDEX place_terms_by_term ON place_terms (term) INCLUDE (place_id, score);
CREATE INDEX place_terms_by_place ON place_terms (place_id);
