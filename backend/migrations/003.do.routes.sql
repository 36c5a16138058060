-- A source is one OpenStreetMap relation or one line of a file. Each of its parts between long gaps is a route.
CREATE TABLE routes (
  id text COLLATE "C" PRIMARY KEY,
  source_id text COLLATE "C" NOT NULL,
  name text NOT NULL,
  type text NOT NULL CHECK (type IN ('hike', 'run', 'bike')),
  length_m integer NOT NULL,
  ascent_m integer,
  simplified_geometry json NOT NULL,
  geometry json NOT NULL,
  segment_start_indexes integer[] NOT NULL,
  waypoints json NOT NULL
);

CREATE INDEX routes_by_source ON routes (source_id);

-- Short pieces of each route, in Web Mercator meters.
CREATE TABLE route_sections (
  route_id text COLLATE "C" NOT NULL REFERENCES routes ON DELETE CASCADE,
  type text NOT NULL,
  line path NOT NULL,
  bounds box GENERATED ALWAYS AS (box(polygon(pclose(line)))) STORED
);

CREATE INDEX route_sections_by_bounds ON route_sections USING gist (bounds);
CREATE INDEX route_sections_by_route ON route_sections (route_id);
