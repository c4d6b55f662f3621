CREATE TABLE runs (
  id uuid PRIMARY KEY,
  court_id uuid NOT NULL REFERENCES courts,
  -- Copied from the court, so that finding runs near a place reads no court without one.
  point cube NOT NULL,
  host_id uuid NOT NULL REFERENCES users,
  starts_at timestamptz NOT NULL,
  format text NOT NULL CHECK (format IN ('1v1', '3v3', '5v5', 'pickup')),
  capacity int NOT NULL,
  -- Members, the host among them, and guests.
  taken int NOT NULL DEFAULT 1 CHECK (taken <= capacity),
  guests jsonb NOT NULL DEFAULT '[]',
  tournament boolean NOT NULL DEFAULT false,
  stage text NOT NULL DEFAULT 'open' CHECK (stage IN ('open', 'live', 'done', 'cancelled')),
  started_at timestamptz,
  closed_at timestamptz,
  -- When it closes by itself. Null once it is over.
  due_at timestamptz
);
CREATE INDEX runs_by_court ON runs (court_id, starts_at);
CREATE INDEX runs_by_place ON runs USING gist (point) WHERE due_at IS NOT NULL;
CREATE INDEX runs_due ON runs (due_at) WHERE due_at IS NOT NULL;

CREATE TABLE run_members (
  run_id uuid NOT NULL REFERENCES runs,
  user_id uuid NOT NULL REFERENCES users,
  joined_at timestamptz NOT NULL,
  PRIMARY KEY (run_id, user_id)
);
CREATE INDEX run_members_by_user ON run_members (user_id, run_id);

CREATE TABLE court_photos (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  court_id uuid NOT NULL REFERENCES courts,
  user_id uuid NOT NULL REFERENCES users,
  url text NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX court_photos_by_court ON court_photos (court_id, created_at, id);
CREATE INDEX court_photos_by_user ON court_photos (user_id);

-- The outcome of a request is its court's status. This holds the rest.
CREATE TABLE court_requests (
  court_id uuid PRIMARY KEY REFERENCES courts,
  -- Null once the requester has deleted their account.
  user_id uuid REFERENCES users,
  created_at timestamptz NOT NULL,
  decided_at timestamptz,
  decided_by uuid REFERENCES users,
  reason text
);
CREATE INDEX court_requests_by_user ON court_requests (user_id, created_at, court_id);
CREATE INDEX court_requests_waiting ON court_requests (created_at, court_id) WHERE decided_at IS NULL;
