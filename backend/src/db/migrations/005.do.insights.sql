CREATE TABLE insights (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  game_id uuid NOT NULL REFERENCES games,
  revision int NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  status text NOT NULL DEFAULT 'queued' CHECK (status IN ('queued', 'ready', 'failed')),
  created_at timestamptz NOT NULL,
  UNIQUE (game_id, revision, user_id)
);
