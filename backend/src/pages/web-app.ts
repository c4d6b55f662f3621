import { existsSync } from 'node:fs';
import path from 'node:path';
import compression from 'compression';
import express, { type Router } from 'express';
import { PROJECT_ROOT } from '../config';
import { Refusal } from '../refusal';

const BUILD = path.join(PROJECT_ROOT, 'mobile/dist');

export function raw(router: Router): void {
  router.get('/', (_request, response) => response.redirect('/app/'));
  // Bundles and assets carry a content hash in their names.
  for (const hashed of ['_expo', 'assets']) {
    const files = express.static(path.join(BUILD, hashed), {
      immutable: true,
      maxAge: '1y',
      fallthrough: false,
    });
    router.use(`/app/${hashed}`, compression(), files);
  }
  router.use('/app', compression(), express.static(BUILD));
  router.get('/app{/*screen}', (_request, response) => {
    if (!existsSync(path.join(BUILD, 'index.html'))) {
      throw new Refusal(404, {
        code: 'not_built',
        message: 'The app is not built. Run `npm start`.',
      });
    }
    response.sendFile('index.html', { root: BUILD });
  });
}
