import type { App } from '../../../context';
import { appleProvider } from './apple';
import { googleProvider } from './google';
import type { Provider } from './provider';

// Each provider holds a cache of its signing keys, so it is made once.
const made = new WeakMap<App, Provider[]>();

/** Those whose client id is set. One that is only half set up throws a `SetupError`. */
export function providersOf(app: App): Provider[] {
  const providers =
    made.get(app) ?? [appleProvider, googleProvider].flatMap((make) => make(app.config.env) ?? []);
  made.set(app, providers);
  return providers;
}
