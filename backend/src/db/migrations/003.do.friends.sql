-- Each pair has two rows, one from each side, so every read is one index range.
CREATE TABLE friendships (
  user_id uuid NOT NULL REFERENCES users,
  other_id uuid NOT NULL REFERENCES users,
  status text NOT NULL CHECK (status IN ('sent', 'received', 'accepted')),
  invited_via text NOT NULL CHECK (invited_via IN ('qr', 'link', 'search')),
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, other_id) INCLUDE (status)
);
CREATE INDEX friendships_open ON friendships (user_id, status, created_at, other_id)
  WHERE status IN ('sent', 'received');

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

CREATE TABLE friend_codes (
  user_id uuid PRIMARY KEY REFERENCES users,
  code text NOT NULL UNIQUE
);

-- The folded forms of a player's name and handle. The column filters and sorts a few known players,
-- and the table finds a prefix among everyone. `indexPlayerName` writes both.
ALTER TABLE users ADD search_name text COLLATE "C" NOT NULL DEFAULT '';
CREATE TABLE player_terms (
  term text COLLATE "C" NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  PRIMARY KEY (term, user_id)
);
CREATE INDEX player_terms_by_user ON player_terms (user_id);
