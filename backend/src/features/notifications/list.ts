import type { Reply } from '@pickup/core/api/endpoint';
import type { PageQuery } from '@pickup/core/api/fields';
import type { AppNotification, getNotifications } from '@pickup/core/api/notifications';
import { lastFirstStart, toPage } from '../../db/paging';
import type { Sql } from '../../db/types';
import { playerRefSql } from '../players/rows';

const MAX_UNREAD = 100;

const PAGE = `SELECT n.seq, n.id, n.kind, n.text, n.link, n.read, n.created_at AS "createdAt",
    (SELECT ${playerRefSql('a')} FROM users a WHERE a.id = n.actor_id) AS actor,
    (SELECT count(*) FROM (SELECT FROM notifications WHERE user_id = $1 AND NOT read LIMIT ${MAX_UNREAD}) u) AS unread
  FROM notifications n WHERE n.user_id = $1 AND n.seq < $2 ORDER BY n.seq DESC LIMIT $3`;

export async function listNotifications(
  sql: Sql,
  userId: string,
  { limit, cursor }: PageQuery,
): Promise<Reply<typeof getNotifications>> {
  const before = lastFirstStart(cursor);
  const rows = await sql.rows<AppNotification & { seq: number; unread: number }>(PAGE, [
    userId,
    before,
    limit + 1,
  ]);
  const page = toPage(
    rows,
    limit,
    (row) => [row.seq],
    ({ id, kind, text, link, read, createdAt, actor }) => {
      return {
        id,
        kind,
        link,
        read,
        createdAt,
        actor,
        text: actor ? `${actor.displayName} ${text}` : text,
      };
    },
  );
  return { ...page, unread: rows[0]?.unread ?? 0 };
}

export async function markRead(sql: Sql, userId: string, upTo: string): Promise<void> {
  await sql.run(
    `UPDATE notifications SET read = true
     WHERE user_id = $1 AND NOT read AND seq <= (SELECT seq FROM notifications WHERE id = $2 AND user_id = $1)`,
    [userId, upTo],
  );
}
