import type { Upload } from '@pickup/core/api/media';
import type { Sql } from '../../db/types';
import { invalid } from '../../refusal';

interface Claim {
  ownerId: string;
  url: string;
  /** Only a post takes a video. */
  use: 'avatar' | 'court_photo' | 'post';
  /** The field to blame in a refusal. */
  field: string;
  /** When the address should stop answering. */
  expiresAt?: Date | null;
}

/** Puts one of a player's own unused uploads to use, which keeps it from being cleaned up. */
export async function claimMedia(
  sql: Sql,
  { ownerId, url, use, field, expiresAt = null }: Claim,
): Promise<Upload> {
  const upload = await sql.maybeOne<Upload>(
    `UPDATE media SET use = $3, expires_at = $4, discard_at = NULL
     WHERE url = $1 AND owner_id = $2 AND use = 'unused' AND (kind = 'photo' OR $3 = 'post')
     RETURNING url, kind, width, height, seconds`,
    [url, ownerId, use, expiresAt],
  );
  if (upload) return upload;
  const wanted = use === 'post' ? 'photo or video' : 'photo';
  throw invalid(field, `That is not an unused ${wanted} of yours. Upload it again.`);
}

/** The addresses stop answering at the commit, and `sweepMedia` then removes the files. */
export async function releaseMedia(sql: Sql, ...urls: (string | null)[]): Promise<void> {
  await sql.run(`UPDATE media SET use = 'released', discard_at = $2 WHERE url = ANY($1)`, [
    urls,
    new Date(),
  ]);
}
