-- A link is spent once its guest has a `claimed_by`. The row stays, to tell a second visitor so.
CREATE TABLE guest_claims (
  token uuid PRIMARY KEY,
  owner_id uuid NOT NULL,
  guest_id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (owner_id, guest_id),
  FOREIGN KEY (owner_id, guest_id) REFERENCES guests ON DELETE CASCADE
);
