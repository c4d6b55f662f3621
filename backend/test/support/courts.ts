import type { Db } from '../../src/db/types';
import { addCourts, type NewCourt } from '../../src/features/courts/write';

/** Adds an active court, outdoor unless it says otherwise, and resolves to its id. */
export async function insertCourt(db: Db, court: NewCourt) {
  return (await addCourts(db, [court]))[0]!;
}
