import { execFile } from 'node:child_process';
import { PROJECT_ROOT } from '../../src/config';

const PICKUP = ['--import', 'tsx', 'backend/src/cli/main.ts'];

/** Runs the `pickup` command. An embedded database must not be open: see `World.restart`. */
export function pickup(env: Record<string, string>, ...args: string[]) {
  return new Promise<{ code: number; stdout: string; stderr: string }>((resolve) => {
    const options = { cwd: PROJECT_ROOT, env: { ...process.env, ...env }, maxBuffer: 2 ** 28 };
    execFile(process.execPath, [...PICKUP, ...args], options, (error, stdout, stderr) =>
      resolve({ code: error ? Number(error.code ?? 1) : 0, stdout, stderr }),
    );
  });
}
