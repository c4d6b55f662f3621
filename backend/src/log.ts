import { type Logger, pino } from 'pino';
import type { Config } from './config';

export function createLog({ LOG_LEVEL }: Config): Logger {
  // Logs go to stderr, which leaves stdout to a command's own output. A driver's `detail` quotes rows.
  const redact = ['err.detail', 'err.params', 'err.client'];
  return pino({ level: LOG_LEVEL, base: null, redact }, process.stderr);
}
