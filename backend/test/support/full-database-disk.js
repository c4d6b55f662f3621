// Loaded into a server in place of the disk under DATA_DIR. A file there named `low` leaves it 100 MB,
// and one named `full` makes it fail each flush.
import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import path from 'node:path';

const is = (state) => fs.existsSync(path.join(process.env.DATA_DIR, state));
const { fsyncSync } = fs;
const { statfs } = fs.promises;

fs.promises.statfs = async (folder) =>
  is('low') ? { bavail: 25_000, bsize: 4096 } : statfs(folder);
fs.fsyncSync = (file) => {
  if (is('full'))
    throw Object.assign(new Error('ENOSPC: no space left on device'), { code: 'ENOSPC' });
  fsyncSync(file);
};
syncBuiltinESMExports();
