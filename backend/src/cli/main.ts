import path from 'node:path';
import { Command } from 'commander';
import { config as loadEnvFile } from 'dotenv';
import { PROJECT_ROOT, SetupError } from '../config';
import { loadFolder } from '../load-folder';
import { Refusal } from '../refusal';

loadEnvFile({ path: path.join(PROJECT_ROOT, '.env'), quiet: true });

const program = new Command('pickup')
  .description('Run and look after a Pickup server')
  .showHelpAfterError();
const commands = await loadFolder<{ register(program: Command): void }>(
  new URL('./commands/', import.meta.url),
);
for (const [, command] of commands) command.register(program);

try {
  await program.parseAsync();
} catch (error) {
  const isSystemError = error instanceof Error && 'syscall' in error;
  if (!(error instanceof SetupError || error instanceof Refusal || isSystemError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
