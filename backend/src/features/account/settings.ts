import type { Settings, SettingsChange } from '@pickup/core/api/account';
import { NOTIFICATION_GROUPS } from '@pickup/core/api/notifications';
import type { Sql } from '../../db/types';

export async function readAccountSettings(sql: Sql, userId: string): Promise<Settings> {
  const { muted, ...rest } = await sql.one<Omit<Settings, 'notifications'> & { muted: string[] }>(
    `SELECT u.history_public AS "historyPublic", u.on_court_boards AS "onCourtBoards",
       u.count_usage AS "countUsage", u.muted_groups AS muted, coalesce(u.email, i.email) AS email,
       u.password_hash IS NOT NULL AS "hasPassword", i.provider
     FROM users u LEFT JOIN identities i ON i.user_id = u.id WHERE u.id = $1`,
    [userId],
  );
  const switches = NOTIFICATION_GROUPS.map((group) => [group, !muted.includes(group)]);
  return { ...rest, notifications: Object.fromEntries(switches) };
}

/** Changes only what is named, so that two switches flipped at once do not undo each other. */
export async function storeAccountSettings(
  sql: Sql,
  userId: string,
  { historyPublic, onCourtBoards, countUsage, notifications = {} }: SettingsChange,
): Promise<Settings> {
  const turned = (on: boolean): string[] =>
    NOTIFICATION_GROUPS.filter((group) => notifications[group] === on);
  await sql.run(
    `UPDATE users SET history_public = coalesce($2, history_public),
       on_court_boards = coalesce($3, on_court_boards), count_usage = coalesce($4, count_usage),
       muted_groups = ARRAY(SELECT unnest(muted_groups || $5::text[]) EXCEPT SELECT unnest($6::text[]))
     WHERE id = $1 AND deleted_at IS NULL`,
    [
      userId,
      historyPublic ?? null,
      onCourtBoards ?? null,
      countUsage ?? null,
      turned(false),
      turned(true),
    ],
  );
  return readAccountSettings(sql, userId);
}
