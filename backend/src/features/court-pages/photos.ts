import { type CourtPhoto, MAX_PHOTOS_PER_PLAYER } from '@pickup/core/api/court-pages';
import type { Page, PageQuery } from '@pickup/core/api/fields';
import { newestFirstStart, toPage } from '../../db/paging';
import type { Sql, Tx } from '../../db/types';
import { conflict, forbidden, notFound } from '../../refusal';
import type { Caller } from '../auth/sign-ins';
import { holdListedCourt } from '../courts/listed';
import { LIVE_COURT } from '../games/write';
import { lockPlayers } from '../ledger/lock';
import { claimMedia, releaseMedia } from '../media/uses';
import { blockedSql } from '../players/privacy';
import { playerRefSql } from '../players/rows';

export async function listPhotos(
  sql: Sql,
  viewerId: string,
  courtId: string,
  { limit, cursor }: PageQuery,
): Promise<Page<CourtPhoto>> {
  const before = newestFirstStart(cursor);
  const rows = await sql.rows<CourtPhoto & { at: string }>(
    `SELECT p.id, p.url, p.created_at AS at, ${playerRefSql('u')} AS author
     FROM court_photos p JOIN users u ON u.id = p.user_id
     WHERE p.court_id = ${LIVE_COURT('$2')} AND (p.created_at, p.id) < ($3, $4)
       AND u.active AND NOT ${blockedSql('$1', 'u.id')}
     ORDER BY p.created_at DESC, p.id DESC LIMIT $5`,
    [viewerId, courtId, ...before, limit + 1],
  );
  return toPage(
    rows,
    limit,
    (row) => [row.at, row.id],
    ({ at: _at, ...photo }) => photo,
  );
}

export async function addPhoto(
  tx: Tx,
  userId: string,
  courtId: string,
  url: string,
): Promise<{ id: string }> {
  await lockPlayers(tx, [userId]);
  const court = await holdListedCourt(tx, courtId);
  const { mine } = await tx.one<{ mine: number }>(
    'SELECT count(*) AS mine FROM court_photos WHERE court_id = $1 AND user_id = $2',
    [court.id, userId],
  );
  if (mine >= MAX_PHOTOS_PER_PLAYER) {
    const message = `You have ${MAX_PHOTOS_PER_PLAYER} photos here already. Remove one first.`;
    throw conflict('too_many_photos', message);
  }
  await claimMedia(tx, { ownerId: userId, url, use: 'court_photo', field: 'url' });
  return tx.one(
    'INSERT INTO court_photos (court_id, user_id, url, created_at) VALUES ($1, $2, $3, $4) RETURNING id',
    [court.id, userId, url, new Date()],
  );
}

export async function deleteCourtPhoto(tx: Tx, photoId: string): Promise<void> {
  const text = 'DELETE FROM court_photos WHERE id = $1 RETURNING url';
  const photo = await tx.maybeOne<{ url: string }>(text, [photoId]);
  if (photo) await releaseMedia(tx, photo.url);
}

export async function removePhoto(tx: Tx, caller: Caller, photoId: string): Promise<void> {
  const text = 'SELECT user_id AS "userId" FROM court_photos WHERE id = $1';
  const photo = await tx.maybeOne<{ userId: string }>(text, [photoId]);
  if (!photo) throw notFound('photo');
  if (photo.userId !== caller.id && !caller.isStaff) {
    throw forbidden('Only the player who added a photo can remove it.');
  }
  await deleteCourtPhoto(tx, photoId);
}
