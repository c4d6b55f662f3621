-- A post's count of comments leaves out those of banned and blocked players. These find just them,
-- however many comments the post has.
ALTER TABLE comments ADD author_banned boolean NOT NULL DEFAULT false;
UPDATE comments SET author_banned = true WHERE author_id IN (SELECT id FROM users WHERE banned_at IS NOT NULL);
CREATE INDEX comments_of_banned ON comments (post_id) WHERE author_banned;
DROP INDEX comments_by_author;
CREATE INDEX comments_by_author ON comments (author_id, post_id) INCLUDE (author_banned);

CREATE FUNCTION mark_comments() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE comments SET author_banned = NEW.banned_at IS NOT NULL WHERE author_id = NEW.id;
  RETURN NULL;
END $$;
CREATE TRIGGER users_mark_comments AFTER UPDATE OF banned_at ON users FOR EACH ROW
  EXECUTE FUNCTION mark_comments();

-- A highlight challenge's entries are counted from these two indexes alone.
CREATE INDEX users_banned ON users (id) WHERE banned_at IS NOT NULL;
DROP INDEX posts_by_contest;
CREATE INDEX posts_by_contest ON posts (contest_id, won) INCLUDE (author_id) WHERE contest_id IS NOT NULL;
