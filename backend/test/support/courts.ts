import type { Db } from '../../src/db/types';

/** Adds an active outdoor court, and resolves to its id. */
export async function insertCourt(
  db: Db,
  { name, lat, lng }: { name: string; lat: number; lng: number },
) {
  const { id } = await db.one<{ id: string }>(
    `INSERT INTO courts (name, lat, lng, surface, source, status) VALUES ($1, $2, $3, 'outdoor', 'app', 'active') RETURNING id`,
    [name, lat, lng],
  );
  return id;
}
