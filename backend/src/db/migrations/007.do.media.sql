CREATE TABLE media (
  -- The name under DATA_DIR/media.
  file text PRIMARY KEY,
  -- Kept as signed, so that a new TOKEN_SECRET breaks no address that other tables hold.
  url text NOT NULL UNIQUE,
  owner_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL CHECK (kind IN ('photo', 'video')),
  width int NOT NULL,
  height int NOT NULL,
  seconds real,
  use text NOT NULL CHECK (use IN ('unused', 'avatar', 'court_photo', 'post', 'released')),
  created_at timestamptz NOT NULL,
  -- When a story's address stops answering.
  expires_at timestamptz,
  -- When the file is to be removed. Null while it is in use.
  discard_at timestamptz
);
CREATE INDEX media_by_owner ON media (owner_id, use);
CREATE INDEX media_to_discard ON media (discard_at) WHERE discard_at IS NOT NULL;
