import { once } from 'node:events';
import type { Command } from 'commander';
import { loadConfig } from '../../config';

export function register(program: Command): void {
  program
    .command('serve')
    .description('serve the API, and the app if it is built')
    .action(async () => {
      const { startServer } = await import('../../server');
      const server = await startServer(loadConfig(process.env));
      console.log(`Pickup is running at ${server.app.publicUrl}`);
      await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
      server.app.log.info('shutting down');
      await server.stop();
    });
}
