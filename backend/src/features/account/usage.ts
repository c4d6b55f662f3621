import type { UsageArea } from '@pickup/core/api/account';
import { DAY_MS } from '@pickup/core/rules/days';
import type { Sql } from '../../db/types';

const utcDay = (time: number): string => new Date(time).toISOString().slice(0, 10);

/** The account is used only to honour its switch. It is not stored with the counts. */
export async function countViews(sql: Sql, userId: string, views: UsageArea[]): Promise<void> {
  await sql.run(
    `INSERT INTO usage_counts AS c SELECT $2, area, count(*) FROM unnest($3::text[]) area
     WHERE (SELECT count_usage FROM users WHERE id = $1) GROUP BY area ORDER BY area
     ON CONFLICT (day, area) DO UPDATE SET views = c.views + excluded.views`,
    [userId, utcDay(Date.now()), views],
  );
}

export function readUsage(sql: Sql, days: number): Promise<{ area: UsageArea; views: number }[]> {
  return sql.rows(
    'SELECT area, sum(views) AS views FROM usage_counts WHERE day > $1 GROUP BY area ORDER BY 2 DESC, 1',
    [utcDay(Date.now() - days * DAY_MS)],
  );
}
