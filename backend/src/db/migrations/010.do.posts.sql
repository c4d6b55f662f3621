-- Highlight challenges.
CREATE TABLE contests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  host_id uuid NOT NULL REFERENCES users,
  title text NOT NULL,
  deadline timestamptz(3) NOT NULL,
  judged boolean NOT NULL DEFAULT false
);
CREATE INDEX contests_by_deadline ON contests (deadline, id);
CREATE INDEX contests_by_host ON contests (host_id, deadline);
CREATE INDEX contests_due ON contests (deadline) WHERE NOT judged;

CREATE TABLE posts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  author_id uuid NOT NULL REFERENCES users,
  type text NOT NULL CHECK (type IN ('post', 'highlight', 'story')),
  media_url text NOT NULL UNIQUE,
  media_kind text NOT NULL,
  aspect real NOT NULL,
  caption text NOT NULL,
  court_id uuid REFERENCES courts,
  team_tag text,
  tagged_ids uuid[] NOT NULL DEFAULT '{}',
  game_id uuid REFERENCES games,
  contest_id uuid REFERENCES contests ON DELETE SET NULL,
  -- Both set when its contest is judged, so that later likes change no result.
  final_points int,
  won boolean NOT NULL DEFAULT false,
  -- Totals of post_marks and comments. `points` is their weighted sum without the author's own.
  views int NOT NULL DEFAULT 0,
  likes int NOT NULL DEFAULT 0,
  comments int NOT NULL DEFAULT 0,
  reposts int NOT NULL DEFAULT 0,
  saves int NOT NULL DEFAULT 0,
  points int NOT NULL DEFAULT 0 CHECK (points >= 0),
  -- The number of binary digits in `points`. Within a band, age bounds the trending score.
  band int GENERATED ALWAYS AS (length(ltrim(points::bit(32)::text, '0'))) STORED,
  created_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3)
) WITH (fillfactor = 90);
CREATE INDEX posts_by_author ON posts (author_id, created_at, id);
CREATE INDEX posts_trending ON posts (band, created_at, id) WHERE type <> 'story';
CREATE INDEX posts_stories ON posts (author_id, expires_at) WHERE type = 'story';
CREATE INDEX posts_by_court ON posts (court_id) WHERE court_id IS NOT NULL;
CREATE INDEX posts_by_contest ON posts (contest_id, won) WHERE contest_id IS NOT NULL;
CREATE INDEX posts_by_tag ON posts USING gin (tagged_ids) WHERE tagged_ids <> '{}';

CREATE TABLE post_marks (
  user_id uuid NOT NULL REFERENCES users,
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  mark text NOT NULL CHECK (mark IN ('view', 'like', 'repost', 'save')),
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (post_id, user_id, mark)
);
CREATE INDEX post_marks_by_user ON post_marks (user_id, mark, created_at, post_id);

CREATE TABLE comments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  author_id uuid NOT NULL REFERENCES users,
  text text NOT NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX comments_by_post ON comments (post_id, created_at, id);
CREATE INDEX comments_by_author ON comments (author_id);

-- One row per card of the feed, so that a page reads one index instead of five tables.
-- Only the triggers below write it, so it cannot drift from its sources.
CREATE TABLE activity (
  user_id uuid NOT NULL,
  kind text NOT NULL,
  -- A date for `games`, a code for `achievement`, and otherwise the id of a post or reign.
  subject text NOT NULL,
  at timestamptz(3) NOT NULL,
  seq bigint GENERATED ALWAYS AS IDENTITY,
  PRIMARY KEY (user_id, kind, subject)
);
CREATE INDEX activity_by_user ON activity (user_id, at, seq) INCLUDE (kind, subject);
CREATE INDEX activity_by_time ON activity (at, seq) INCLUDE (user_id, kind, subject);

-- Its arguments are the kind, then the columns that hold the player, the subject and the time.
CREATE FUNCTION track_activity() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  source jsonb := to_jsonb(coalesce(NEW, OLD));
  player uuid := source ->> TG_ARGV[1];
  thing text := source ->> TG_ARGV[2];
BEGIN
  IF TG_OP = 'INSERT' THEN
    INSERT INTO activity VALUES (player, TG_ARGV[0], thing, (source ->> TG_ARGV[3])::timestamptz);
  ELSE
    DELETE FROM activity WHERE user_id = player AND kind = TG_ARGV[0] AND subject = thing;
  END IF;
  RETURN NULL;
END $$;
CREATE TRIGGER posts_added AFTER INSERT ON posts FOR EACH ROW WHEN (NEW.type <> 'story')
  EXECUTE FUNCTION track_activity('post', 'author_id', 'id', 'created_at');
CREATE TRIGGER posts_removed AFTER DELETE ON posts FOR EACH ROW
  EXECUTE FUNCTION track_activity('post', 'author_id', 'id');
CREATE TRIGGER reposts_added AFTER INSERT ON post_marks FOR EACH ROW WHEN (NEW.mark = 'repost')
  EXECUTE FUNCTION track_activity('repost', 'user_id', 'post_id', 'created_at');
CREATE TRIGGER reposts_removed AFTER DELETE ON post_marks FOR EACH ROW WHEN (OLD.mark = 'repost')
  EXECUTE FUNCTION track_activity('repost', 'user_id', 'post_id');
CREATE TRIGGER achievements_tracked AFTER INSERT OR DELETE ON user_achievements FOR EACH ROW
  EXECUTE FUNCTION track_activity('achievement', 'user_id', 'code', 'unlocked_at');
CREATE TRIGGER reigns_tracked AFTER INSERT OR DELETE ON reigns FOR EACH ROW
  EXECUTE FUNCTION track_activity('takeover', 'user_id', 'id', 'started_at');

-- A player's games of one day are one card, placed at the last of them.
CREATE FUNCTION add_game_days() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO activity AS a
  SELECT user_id, 'games', to_char(day, 'YYYY-MM-DD'), max(played_at) FROM added WHERE won IS NOT NULL GROUP BY user_id, day
  ON CONFLICT (user_id, kind, subject) DO UPDATE SET at = excluded.at WHERE excluded.at > a.at;
  RETURN NULL;
END $$;
CREATE TRIGGER results_added AFTER INSERT ON results REFERENCING NEW TABLE AS added
  FOR EACH STATEMENT EXECUTE FUNCTION add_game_days();

CREATE FUNCTION recount_game_day() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  date_text text := to_char(OLD.day, 'YYYY-MM-DD');
BEGIN
  DELETE FROM activity WHERE user_id = OLD.user_id AND kind = 'games' AND subject = date_text;
  INSERT INTO activity
  SELECT user_id, 'games', date_text, max(played_at) FROM results
  WHERE user_id = OLD.user_id AND day = OLD.day AND won IS NOT NULL GROUP BY user_id;
  RETURN NULL;
END $$;
CREATE TRIGGER results_removed AFTER DELETE ON results FOR EACH ROW EXECUTE FUNCTION recount_game_day();

-- One row per reported thing. It keeps the text, so that deleting it hides nothing from staff.
CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  kind text NOT NULL,
  subject_id uuid NOT NULL,
  owner_id uuid NOT NULL REFERENCES users,
  excerpt text NOT NULL,
  media_url text,
  created_at timestamptz(3) NOT NULL,
  verdict text CHECK (verdict IN ('dismiss', 'remove', 'void', 'ban')),
  resolved_by uuid REFERENCES users,
  resolved_at timestamptz
);
CREATE UNIQUE INDEX reports_one_open ON reports (kind, subject_id) WHERE verdict IS NULL;
CREATE INDEX reports_queue ON reports (created_at, id) WHERE verdict IS NULL;
CREATE INDEX reports_by_owner ON reports (owner_id);

CREATE TABLE complaints (
  report_id uuid NOT NULL REFERENCES reports ON DELETE CASCADE,
  reporter_id uuid NOT NULL REFERENCES users,
  reason text NOT NULL,
  note text NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (report_id, reporter_id)
);
CREATE INDEX complaints_by_reporter ON complaints (reporter_id);
