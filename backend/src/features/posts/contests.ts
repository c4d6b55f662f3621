import { randomUUID } from 'node:crypto';
import type { Parsed, Reply } from '@pickup/core/api/endpoint';
import type { Page, PageQuery } from '@pickup/core/api/fields';
import {
  type Contest,
  type getContest,
  type getContests,
  MAX_CONTEST_DAYS,
  type openContest,
} from '@pickup/core/api/posts';
import { DAY_MS } from '@pickup/core/rules/days';
import { CLOCK_SKEW_MS } from '@pickup/core/rules/valid-game';
import type { App } from '../../context';
import { lockName } from '../../db/locks';
import { pageSize } from '../../db/one-plan';
import { newestFirstStart, oldestFirstStart, pageByTime } from '../../db/paging';
import type { Db, Sql, Tx } from '../../db/types';
import { notify } from '../../realtime/push';
import { conflict, invalid, notFound } from '../../refusal';
import { refuseSlurs } from '../moderation/word-filter';
import { blockedIdsSql } from '../players/privacy';
import { playerRefSql } from '../players/rows';
import { isResend } from '../resend';
import { type Contender, contendersSql, pageOfRanking, rank } from './ranking';
import { POSTS, shownSql } from './view';

const MAX_OPEN = 3;

const CONTESTS = `SELECT c.id, c.title, ${playerRefSql('h')} AS host, c.deadline,
    CASE WHEN c.deadline > $2 THEN 'open' ELSE 'ended' END AS status,
    (SELECT count(*) FROM posts WHERE contest_id = c.id AND author_id NOT IN (
      ${blockedIdsSql('$1')} UNION ALL SELECT id FROM users WHERE banned_at IS NOT NULL)) AS entries,
    (SELECT ${playerRefSql('a')} FROM ${POSTS} WHERE p.contest_id = c.id AND p.won AND ${shownSql('a')}) AS winner
  FROM contests c JOIN users h ON h.id = c.host_id WHERE ${shownSql('h')}`;
const LISTS = {
  open: `${CONTESTS} AND c.deadline > $2 AND (c.deadline, c.id) > ($3, $4)
    ORDER BY c.deadline, c.id LIMIT ${pageSize('$5')}`,
  ended: `${CONTESTS} AND c.deadline <= $2 AND (c.deadline, c.id) < ($3, $4)
    ORDER BY c.deadline DESC, c.id DESC LIMIT ${pageSize('$5')}`,
};

export async function listContests(
  sql: Sql,
  viewerId: string,
  { status, limit, cursor }: Parsed<typeof getContests>['query'],
): Promise<Page<Contest>> {
  const now = new Date();
  const after = status === 'open' ? oldestFirstStart(cursor, now) : newestFirstStart(cursor);
  const rows = await sql.rows<Contest>(LISTS[status], [viewerId, now, ...after, limit + 1]);
  return pageByTime(rows, limit, (row) => row.deadline);
}

async function findContest(sql: Sql, viewerId: string, contestId: string): Promise<Contest> {
  const params = [viewerId, new Date(), contestId];
  const contest = await sql.maybeOne<Contest>(`${CONTESTS} AND c.id = $3`, params);
  if (!contest) throw notFound('highlight challenge');
  return contest;
}

export async function readContest(
  app: App,
  viewerId: string,
  contestId: string,
  query: PageQuery,
): Promise<Reply<typeof getContest>> {
  const challenge = await findContest(app.db, viewerId, contestId);
  const { entries } = await app.db.one<{ entries: Contender[] }>(
    `SELECT ${contendersSql('coalesce(p.final_points, p.points)')} AS entries FROM posts p WHERE contest_id = $1`,
    [contestId],
  );
  const page = await pageOfRanking(app, viewerId, query, async (asOf, after) =>
    rank(entries, Math.min(asOf, Date.parse(challenge.deadline)), after),
  );
  return { ...page, challenge };
}

/** Sending the same challenge again under its id makes no second one. */
export async function storeContest(
  tx: Tx,
  hostId: string,
  { id = randomUUID(), title, deadline }: Parsed<typeof openContest>['body'],
): Promise<Contest> {
  await lockName(tx, `contests of ${hostId}`);
  // The deadline is not compared, since a client counts it from the moment of each try.
  if (await isResend(tx, 'contests', id, { host_id: hostId, title }))
    return findContest(tx, hostId, id);
  refuseSlurs({ title });
  const length = Date.parse(deadline) - Date.now();
  if (length <= 0 || length > MAX_CONTEST_DAYS * DAY_MS + CLOCK_SKEW_MS)
    throw invalid('deadline', `The deadline must be within the next ${MAX_CONTEST_DAYS} days.`);
  const added = await tx.run(
    `INSERT INTO contests (id, host_id, title, deadline) SELECT $1, $2, $3, $4
     WHERE (SELECT count(*) FROM contests WHERE host_id = $2 AND deadline > $5) < ${MAX_OPEN}
     ON CONFLICT (id) DO NOTHING`,
    [id, hostId, title, deadline, new Date()],
  );
  if (!added)
    throw conflict(
      'too_many_open',
      `You can have ${MAX_OPEN} highlight challenges open at a time.`,
    );
  return findContest(tx, hostId, id);
}

/** False when none is due. */
async function judgeNext(tx: Tx): Promise<boolean> {
  const contest = await tx.maybeOne<{ id: string; deadline: string }>(
    `UPDATE contests SET judged = true WHERE id = (
       SELECT id FROM contests WHERE NOT judged AND deadline <= $1 ORDER BY deadline LIMIT 1 FOR UPDATE SKIP LOCKED)
     RETURNING id, deadline`,
    [new Date()],
  );
  if (!contest) return false;
  const { entries } = await tx.one<{ entries: Contender[] }>(
    `WITH p AS (UPDATE posts SET final_points = points WHERE contest_id = $1 RETURNING *)
     SELECT ${contendersSql('p.points')} AS entries FROM p JOIN users a ON a.id = p.author_id
     WHERE a.active AND p.points > 0`,
    [contest.id],
  );
  const [best] = rank(entries, Date.parse(contest.deadline));
  if (!best) return true;
  const { authorId } = await tx.one<{ authorId: string }>(
    'UPDATE posts SET won = true WHERE id = $1 RETURNING author_id AS "authorId"',
    [best[2]],
  );
  await notify(tx, authorId, {
    kind: 'highlight_won',
    text: 'Your entry won a highlight challenge.',
    link: `/highlights/${contest.id}`,
  });
  return true;
}

export async function judgeDueContests(db: Db): Promise<void> {
  for (let more = true; more;) more = await db.transaction(judgeNext);
}
