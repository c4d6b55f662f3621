import { open, rename } from 'node:fs/promises';
import path from 'node:path';

async function flush(target: string, mode: 'r' | 'r+'): Promise<void> {
  const handle = await open(target, mode);
  await handle.sync().finally(() => handle.close());
}

/** Gives a finished file its name, so that a power cut afterwards leaves it there and whole. */
export async function moveDurably(draft: string, target: string): Promise<void> {
  await flush(draft, 'r+');
  await rename(draft, target);
  // Windows cannot flush a folder.
  if (process.platform !== 'win32') await flush(path.dirname(target), 'r');
}
