import type { Command } from 'commander';
import { SetupError } from '../../config';
import { liftBan } from '../../features/moderation/bans';
import { withApp } from '../with-app';

export function register(program: Command): void {
  program
    .command('unban <handle-or-email>')
    .description('lift a ban, so that the player can sign in again')
    .action((name: string) =>
      withApp(async ({ db }) => {
        if (!(await liftBan(db, name)))
          throw new SetupError(`No banned account has the handle or email ${name}.`);
        console.log(`${name} is no longer banned, and can sign in again.`);
      }),
    );
}
