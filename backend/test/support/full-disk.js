// Loaded into a server in place of a full disk: while media/filler exists, a file that is streamed
// into that folder takes its first chunk and then fails as the system would.
import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import path from 'node:path';

const folder = path.join(process.env.DATA_DIR, 'media');
const { createWriteStream } = fs;
const noSpace = Object.assign(new Error('ENOSPC: no space left on device, write'), {
  code: 'ENOSPC',
  syscall: 'write',
});

fs.createWriteStream = (file, options) => {
  const isFull = String(file).startsWith(folder) && fs.existsSync(path.join(folder, 'filler'));
  const write = (...args) => fs.write(...args.slice(0, -1), () => args.at(-1)(noSpace));
  return createWriteStream(file, isFull ? { fs: { ...fs, write, writev: undefined } } : options);
};
syncBuiltinESMExports();
