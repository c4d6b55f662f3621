// The set-up steps behind the npm commands. Plain JavaScript: they run before anything is installed.
import { spawn, spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import {
  copyFileSync,
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

export const ROOT = path.resolve(import.meta.dirname, '..');
export const MOBILE = path.join(ROOT, 'mobile');
export const EXPO_ENV = { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' };
export const PICKUP = ['--import', 'tsx', 'backend/src/cli/main.ts'];

function optionsFor(command, { env, cwd = ROOT } = {}) {
  // On Windows, npm and npx are batch files.
  const shell = process.platform === 'win32' && command !== process.execPath;
  return { cwd, shell, stdio: 'inherit', env: { ...process.env, ...env } };
}

/** Runs a command to its end, and exits with its code if it fails. */
export function step(title, command, args, options) {
  console.log(`\n▸ ${title}`);
  const { status, error } = spawnSync(command, args, optionsFor(command, options));
  if (error) console.error(error.message);
  if (status !== 0) process.exit(status ?? 1);
}

/** Starts a long-running command that is stopped with this process, and that ends it on exiting. */
export function supervise(command, args, options) {
  const child = spawn(command, args, optionsFor(command, options));
  for (const signal of ['SIGINT', 'SIGTERM', 'exit']) process.on(signal, () => child.kill());
  // npm passes a signal to its shell, which can die without passing it on.
  const parent = process.ppid;
  setInterval(() => process.ppid !== parent && process.exit(), 500).unref();
  child.on('exit', (code) => process.exit(code ?? 0));
}

function digestOf(sources) {
  const hash = createHash('sha256');
  for (const source of sources.map((name) => path.join(ROOT, name))) {
    const names = statSync(source).isDirectory()
      ? readdirSync(source, { recursive: true }).sort()
      : [''];
    for (const name of names) {
      const file = path.join(source, name);
      if (statSync(file).isFile()) hash.update(name).update(readFileSync(file));
    }
  }
  return hash.digest('hex');
}

export function install() {
  const changedAt = (file) => statSync(path.join(ROOT, file), { throwIfNoEntry: false })?.mtimeMs;
  // npm writes its own record last, so a newer one means a finished install of this lock.
  const isCurrent = changedAt('node_modules/.package-lock.json') >= changedAt('package-lock.json');
  if (isCurrent && changedAt('node_modules/typescript')) return;
  step('Installing packages (a minute or two, the first time)', 'npm', ['ci', '--include=dev']);
}

/** Builds unless the last build was made from these very sources. */
export function buildWeb() {
  const inMobile = ['app', 'app.config.ts', 'assets', 'components', 'lib'];
  const digest = digestOf([
    'package-lock.json',
    'core/src',
    ...inMobile.map((name) => `mobile/${name}`),
  ]);
  const stamp = path.join(MOBILE, 'dist/.built');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return;
  // Browsers get the QR decoder from us. Left alone, its library fetches it from a CDN.
  const decoder = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
  mkdirSync(path.join(MOBILE, 'public'), { recursive: true });
  copyFileSync(decoder, path.join(MOBILE, 'public/zxing_reader.wasm'));
  const env = { ...EXPO_ENV, CI: '1', WEB_BASE_PATH: '/app' };
  step('Building the app for browsers', 'npx', ['expo', 'export', '--platform', 'web'], {
    cwd: MOBILE,
    env,
  });
  writeFileSync(stamp, digest);
}
