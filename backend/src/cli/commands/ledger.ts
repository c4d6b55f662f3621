import type { Command } from 'commander';
import { checkLedger } from '../../features/ledger/check';
import { withApp } from '../with-app';

export function register(program: Command): void {
  program
    .command('ledger')
    .description('the record of REP and XP')
    .command('check')
    .description('recount every total from its events, and exit with 1 if one differs')
    .action(() =>
      withApp(async ({ db }) => {
        const { players, faults } = await checkLedger(db);
        for (const fault of faults) console.log(fault);
        console.log(`Checked ${players} players: ${faults.length} faults.`);
        process.exitCode = faults.length > 0 ? 1 : 0;
      }),
    );
}
