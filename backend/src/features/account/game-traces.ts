import { FORMER_PLAYER } from '@pickup/core/api/players';
import type { Tx } from '../../db/types';

/** Selects the ids of the games that the account `$1` played in or logged. */
export const GAME_IDS_OF_PLAYER = `SELECT game_id FROM game_players WHERE user_id = $1
  UNION SELECT id FROM games WHERE logged_by = $1`;

/** The JSON list of seats `seats`, with the guest `$2` renamed to `$3`. */
function renamedSeatsSql(seats: string): string {
  return `(SELECT jsonb_agg(CASE WHEN seat ->> 'guestId' = $2::text
      THEN seat || jsonb_build_object('guestName', $3::text) ELSE seat END ORDER BY place)
    FROM jsonb_array_elements(${seats}) WITH ORDINALITY AS listed(seat, place))`;
}

const RENAMES = [
  'UPDATE guests SET name = $3 WHERE owner_id = $1 AND id = $2',
  `UPDATE game_players p SET guest_name = $3 FROM games g
   WHERE p.guest_id = $2 AND g.id = p.game_id AND g.logged_by = $1`,
  `UPDATE game_revisions r
   SET content = jsonb_set(r.content, '{players}', ${renamedSeatsSql(`r.content -> 'players'`)})
   FROM games g WHERE g.id = r.game_id AND g.logged_by = $1`,
  `UPDATE games
   SET fallback = jsonb_set(fallback, '{content,players}', ${renamedSeatsSql(`fallback #> '{content,players}'`)})
   WHERE logged_by = $1 AND fallback IS NOT NULL`,
];

/** A guest that a player claimed is that player, under the name that a friend typed. */
export async function renameClaimedGuests(tx: Tx, userId: string): Promise<void> {
  const guests = await tx.rows<{ owner_id: string; id: string }>(
    'SELECT owner_id, id FROM guests WHERE claimed_by = $1',
    [userId],
  );
  for (const guest of guests) {
    for (const rename of RENAMES) await tx.run(rename, [guest.owner_id, guest.id, FORMER_PLAYER]);
  }
}
