import { readFileSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_ROOT } from './config';

const manifest = readFileSync(path.join(PROJECT_ROOT, 'package.json'), 'utf8');

export const VERSION = (JSON.parse(manifest) as { version: string }).version;
