CREATE TABLE insights (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  game_id uuid NOT NULL REFERENCES games,
  revision int NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  status text NOT NULL DEFAULT 'queued' CHECK (status IN ('queued', 'ready', 'failed')),
  -- Tries started, the queued one included.
  tries int NOT NULL DEFAULT 1,
  -- Set only while queued. Taking the work pushes it ahead, so a crash merely delays the try.
  due_at timestamptz,
  parts jsonb,
  writer text CHECK (writer IN ('builtin', 'model')),
  created_at timestamptz NOT NULL,
  UNIQUE (game_id, revision, user_id)
);
CREATE INDEX insights_due ON insights (due_at) WHERE due_at IS NOT NULL;
CREATE INDEX insights_by_user ON insights (user_id);

-- Finds a format that a player has never played without reading their history.
CREATE INDEX results_by_format ON results (user_id, format) WHERE team IS NOT NULL;
