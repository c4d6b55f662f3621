-- Running scores. They count for nothing and are dropped an hour after their last change.
CREATE TABLE live_scores (
  id uuid PRIMARY KEY,
  keeper_id uuid NOT NULL REFERENCES users,
  audience uuid[] NOT NULL,
  -- A seat holds an account's id or a guest's name.
  seats jsonb NOT NULL,
  sequence int NOT NULL,
  team_a_score int NOT NULL,
  team_b_score int NOT NULL,
  updated_at timestamptz NOT NULL
);
CREATE INDEX live_scores_by_audience ON live_scores USING gin (audience) WITH (fastupdate = off);

CREATE TABLE workouts (
  user_id uuid NOT NULL REFERENCES users,
  game_id uuid NOT NULL REFERENCES games,
  heart_rate double precision,
  energy double precision,
  PRIMARY KEY (user_id, game_id)
);
