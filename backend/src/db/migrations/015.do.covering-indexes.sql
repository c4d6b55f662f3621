-- A court's latest games and their players are one short range, with no game's row read.
CREATE INDEX results_by_court_time ON results (court_id, played_at, game_id) INCLUDE (user_id, won, format);

-- With the time zone, it also holds all that a court's page asks of those players.
DROP INDEX users_in_brief;
CREATE INDEX users_in_brief ON users (id) INCLUDE (rep, ranked, last_game_date, search_name, time_zone) WHERE active;

-- Few accounts are not active, so ruling one out here is quicker than finding it among all.
CREATE INDEX users_inactive ON users (id) WHERE NOT active;

-- All that a list shows of a court, without its wide row.
CREATE INDEX courts_in_brief ON courts (id) INCLUDE (name, lat, lng, surface);

-- The globe is cut into cubic cells, 101 km across. So all that is within 50 km of a point lies in
-- the eight cells around the nearest corner.
CREATE FUNCTION cell_of(point cube) RETURNS int LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN (floor((point -> 1) * 63) * 65536 + floor((point -> 2) * 63) * 256 + floor((point -> 3) * 63))::int;

CREATE FUNCTION cells_around(centre cube) RETURNS int[] LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE AS $$
DECLARE
  low int := cell_of(cube_enlarge(centre, 0.5 / 63, 3));
BEGIN
  RETURN ARRAY[low, low + 1, low + 256, low + 257, low + 65536, low + 65537, low + 65792, low + 65793];
END $$;

-- Each cell's runs lie soonest first, so a page reads no further than it needs, and no run's row.
DROP INDEX runs_by_place;
CREATE INDEX runs_by_cell ON runs (cell_of(point), starts_at, id)
  INCLUDE (point, court_id, host_id, capacity, taken, tournament, format, stage) WHERE due_at IS NOT NULL;
