ALTER TABLE users ADD count_usage boolean NOT NULL DEFAULT true;

-- An Apple or Google account. It is matched by its subject, never by its email.
CREATE TABLE identities (
  provider text NOT NULL,
  subject text NOT NULL,
  user_id uuid NOT NULL UNIQUE REFERENCES users,
  email text,
  sealed_refresh_token text,
  PRIMARY KEY (provider, subject)
);

-- A provider sign-in on its way. Apple returns by a cross-site POST, which carries no cookie.
CREATE TABLE provider_attempts (
  state text PRIMARY KEY,
  provider text NOT NULL,
  nonce text NOT NULL,
  app_state text NOT NULL,
  return_to text NOT NULL,
  code_challenge text NOT NULL,
  expires_at timestamptz NOT NULL
);

-- A verified identity, waiting for the app that started the attempt to collect it.
CREATE TABLE provider_grants (
  code_hash text PRIMARY KEY,
  code_challenge text NOT NULL,
  sealed_identity text NOT NULL,
  expires_at timestamptz NOT NULL
);

-- Tokens of deleted accounts that their provider has yet to take back.
CREATE TABLE revocations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  provider text NOT NULL,
  sealed_refresh_token text NOT NULL,
  due_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);

-- The code is made when its mail is sent, so it is never stored in the clear.
CREATE TABLE password_resets (
  user_id uuid PRIMARY KEY REFERENCES users,
  code_hash text,
  mail_due_at timestamptz,
  expires_at timestamptz NOT NULL
);

CREATE TABLE usage_counts (
  day date NOT NULL,
  area text NOT NULL,
  views bigint NOT NULL,
  PRIMARY KEY (day, area)
);
