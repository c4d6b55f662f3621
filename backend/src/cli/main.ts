#!/usr/bin/env node
import { Command } from 'commander';
import { config as loadEnvFile } from 'dotenv';
import { SetupError } from '../config';
import { loadFolder } from '../load-folder';
import { Refusal } from '../refusal';
import { VERSION } from '../version';

loadEnvFile({ quiet: true });

const program = new Command('pickup')
  .description('Run and look after a Pickup server')
  .version(VERSION)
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
