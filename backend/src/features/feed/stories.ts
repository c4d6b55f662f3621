import type { StoryRing } from '@pickup/core/api/feed';
import type { Page, PageQuery } from '@pickup/core/api/fields';
import { pageSize } from '../../db/one-plan';
import { newestFirstStart } from '../../db/paging';
import type { Sql } from '../../db/types';
import { friendIdsSql } from '../friends/people';
import { playerRefSql } from '../players/rows';
import { fillPage } from '../posts/fill-page';
import { isoSql } from '../posts/view';

const LIVE = `FROM posts p WHERE type = 'story' AND expires_at > $2`;

const RINGS = `SELECT author_id AS id, ends,
    (SELECT ${playerRefSql('u')} FROM users u WHERE u.id = ring.author_id AND u.active) AS player,
    (SELECT json_agg(json_build_object('id', p.id, 'expiresAt', ${isoSql('expires_at')},
       'seen', (SELECT count(*) > 0 FROM post_marks WHERE post_id = p.id AND user_id = $1 AND mark = 'view'))
       ORDER BY expires_at, p.id)
     ${LIVE} AND author_id = ring.author_id) AS stories
  FROM (SELECT author_id, max(expires_at) AS ends ${LIVE} AND author_id = ANY ($1::uuid || ARRAY(${friendIdsSql('$1')}))
    GROUP BY author_id HAVING (max(expires_at), author_id) < ($3, $4)
    ORDER BY ends DESC, author_id DESC LIMIT ${pageSize('$5')}) ring
  ORDER BY ends DESC, author_id DESC`;

interface Row extends Pick<StoryRing, 'stories'> {
  id: string;
  ends: string;
  player: StoryRing['player'] | null;
}

export function listStories(
  sql: Sql,
  viewerId: string,
  { limit, cursor }: PageQuery,
): Promise<Page<StoryRing>> {
  return fillPage<[string, string], StoryRing>(
    limit,
    newestFirstStart(cursor),
    async (after, count) => {
      const rows = await sql.rows<Row>(RINGS, [viewerId, new Date(), ...after, count]);
      return rows.map(({ id, ends, player, stories }) => ({
        key: [ends, id],
        item: player && { player, stories },
      }));
    },
  );
}
