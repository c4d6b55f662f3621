import type { Tx } from './types';

/** Waits for a named lock, held across processes until the transaction ends. */
export async function lockName(tx: Tx, name: string): Promise<void> {
  await tx.run('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [name]);
}

/** Takes a named lock only if it is free. */
export async function tryLockName(tx: Tx, name: string): Promise<boolean> {
  const sql = 'SELECT pg_try_advisory_xact_lock(hashtextextended($1, 0)) AS taken';
  return (await tx.one<{ taken: boolean }>(sql, [name])).taken;
}

/** Takes a named lock along with any who share it, unless one holds it alone. */
export async function tryShareName(tx: Tx, name: string): Promise<boolean> {
  const sql = 'SELECT pg_try_advisory_xact_lock_shared(hashtextextended($1, 0)) AS taken';
  return (await tx.one<{ taken: boolean }>(sql, [name])).taken;
}
