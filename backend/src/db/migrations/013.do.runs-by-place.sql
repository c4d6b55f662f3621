-- The runs around a place are put in order from this index alone, and only a page of them is read.
DROP INDEX runs_by_place;
CREATE INDEX runs_by_place ON runs USING gist (point) INCLUDE (starts_at, id) WHERE due_at IS NOT NULL;
