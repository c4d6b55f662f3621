-- Enough to sort, rank or search a long list of friends without reading each one's row.
CREATE INDEX users_in_brief ON users (id) INCLUDE (rep, ranked, last_game_date, search_name) WHERE active;
