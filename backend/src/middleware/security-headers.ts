import type { RequestHandler } from 'express';
import helmet, {
  contentSecurityPolicy,
  strictTransportSecurity,
  xContentTypeOptions,
} from 'helmet';
import type { App } from '../context';

const isSecure = ({ publicUrl }: App): boolean => publicUrl.startsWith('https:');

/** JSON loads nothing and opens no window, so it takes a stricter policy in far fewer bytes. */
export function jsonHeaders(app: App): RequestHandler[] {
  const directives = { defaultSrc: ["'none'"], frameAncestors: ["'none'"] };
  return [
    contentSecurityPolicy({ useDefaults: false, directives }),
    xContentTypeOptions(),
    ...(isSecure(app) ? [strictTransportSecurity()] : []),
  ];
}

export function pageHeaders(app: App): RequestHandler {
  const secure = isSecure(app);
  // A tile address holds placeholders such as {s} and {z}, so only its host is kept.
  const tileHost =
    /^https?:\/\/[^/]+/.exec(app.config.env.MAP_TILE_URL?.replace('{s}', '*') ?? '') ?? [];
  return helmet({
    strictTransportSecurity: secure,
    // The provider sign-in popup has to be able to report back to the page that opened it.
    crossOriginOpenerPolicy: false,
    contentSecurityPolicy: {
      directives: {
        // WebAssembly is the QR decoder. Blobs are picked media and shared images.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        imgSrc: ["'self'", 'data:', 'blob:', ...tileHost],
        mediaSrc: ["'self'", 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        workerSrc: ["'self'", 'blob:'],
        upgradeInsecureRequests: secure ? [] : null,
      },
    },
  });
}
