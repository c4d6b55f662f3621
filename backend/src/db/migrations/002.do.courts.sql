CREATE TABLE places (
  id int PRIMARY KEY,
  name text NOT NULL,
  region text,
  country text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  population int NOT NULL,
  folded text NOT NULL
);
CREATE INDEX places_by_name ON places (folded text_pattern_ops);

CREATE TABLE courts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  address text NOT NULL DEFAULT '',
  city text,
  surface text NOT NULL CHECK (surface IN ('indoor', 'outdoor')),
  source text NOT NULL CHECK (source IN ('app', 'osm', 'mapsearch', 'request')),
  osm_id text,
  status text NOT NULL CHECK (status IN ('pending', 'active', 'rejected')),
  requested_by uuid REFERENCES users,
  -- Set, with the status `rejected`, on a court that staff merged into another.
  merged_into uuid REFERENCES courts,
  king_user_id uuid REFERENCES users,
  king_since timestamptz
);
CREATE INDEX courts_by_king ON courts (king_user_id) WHERE king_user_id IS NOT NULL;
