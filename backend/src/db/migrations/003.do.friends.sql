-- Each pair has two rows, one from each side, so every read is one index range.
CREATE TABLE friendships (
  user_id uuid NOT NULL REFERENCES users,
  other_id uuid NOT NULL REFERENCES users,
  status text NOT NULL CHECK (status IN ('sent', 'received', 'accepted')),
  invited_via text NOT NULL CHECK (invited_via IN ('qr', 'link', 'search')),
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, other_id) INCLUDE (status)
);

CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users,
  blocked_id uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (blocker_id, blocked_id)
);
CREATE INDEX blocks_by_blocked ON blocks (blocked_id, blocker_id);

CREATE TABLE referrals (
  invitee_id uuid PRIMARY KEY REFERENCES users,
  inviter_id uuid NOT NULL REFERENCES users,
  joined_at timestamptz NOT NULL
);
CREATE INDEX referrals_by_inviter ON referrals (inviter_id, joined_at);
