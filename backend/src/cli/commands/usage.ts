import type { Command } from 'commander';
import { readUsage } from '../../features/account/usage';
import { withApp } from '../with-app';

const DAYS = 30;

export function register(program: Command): void {
  program
    .command('usage')
    .description(`print how often each part of the app was opened in the last ${DAYS} days`)
    .action(() =>
      withApp(async ({ db }) => {
        const totals = await readUsage(db, DAYS);
        for (const { area, views } of totals) console.log(`${area.padEnd(12)}${views}`);
        if (totals.length === 0) console.log('No views have been counted.');
      }),
    );
}
