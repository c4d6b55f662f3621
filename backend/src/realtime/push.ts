import {
  NOTIFICATION_KINDS,
  GROUP_TOPICS,
  type NotificationKind,
} from '@pickup/core/api/notifications';
import { anyId } from '../db/one-plan';
import type { Sql } from '../db/types';
import { publish } from './publish';

export interface PushPayload {
  kind: NotificationKind;
  /** Their name is put before `text` when it is read, so a deleted name is never left behind. */
  actorId?: string;
  /** Must name no player. With an actor it continues their name: "confirmed your game." */
  text: string;
  /** The app route of the subject. */
  link: string;
}

export interface PushGateway {
  register(token: string): Promise<void>;
  send(userId: string | readonly string[], payload: PushPayload): Promise<void>;
}

/** Delivers to the in-app list and to open sockets. Nothing reaches a closed app. */
function localPush(sql: Sql): PushGateway {
  return {
    // Sockets are addressed by account, so this gateway has no use for a device token.
    register: () => Promise.resolve(),
    async send(userId, { kind, actorId, text, link }) {
      const to = [userId].flat().filter((id) => id !== actorId);
      if (to.length === 0) return;
      const group = NOTIFICATION_KINDS[kind];
      const stored = await sql.rows<{ id: string; user_id: string }>(
        `INSERT INTO notifications (user_id, kind, actor_id, text, link, created_at)
         SELECT id, $2, $3, $4, $5, $6 FROM users
         WHERE id = ${anyId('$1')} AND deleted_at IS NULL AND $7 <> ALL(muted_groups)
         RETURNING id, user_id`,
        [to, kind, actorId ?? null, text, link, new Date(), group],
      );
      // A player who muted the group gets no notice, but their screens still have to refresh.
      const muted = to.filter((id) => !stored.some((row) => row.user_id === id));
      await publish(
        sql,
        ...stored.map(({ id, user_id }) => ({
          to: [user_id],
          event: { type: 'notification:new', id, kind } as const,
        })),
        { to: muted, event: { type: 'changed', topics: GROUP_TOPICS[group] } },
      );
    },
  };
}

/** How features notify players. Changing the gateway here changes it everywhere. */
export function notify(
  sql: Sql,
  userId: string | readonly string[],
  payload: PushPayload,
): Promise<void> {
  return localPush(sql).send(userId, payload);
}
