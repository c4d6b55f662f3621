import type { RequestHandler } from 'express';
import helmet from 'helmet';
import type { App } from '../context';

export function securityHeaders({ publicUrl, config }: App): RequestHandler {
  const secure = publicUrl.startsWith('https:');
  // A tile address holds placeholders such as {s} and {z}, so only its host is kept.
  const tileHost =
    /^https?:\/\/[^/]+/.exec(config.env.MAP_TILE_URL?.replace('{s}', '*') ?? '') ?? [];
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
