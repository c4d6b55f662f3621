import { DONE } from '@pickup/core/api/fields';
import type { Router } from 'express';
import type { App } from '../context';

export function raw(router: Router, { db }: App): void {
  router.get('/health', async (_request, response) => {
    await db.one('SELECT 1');
    response.set('Cache-Control', 'no-store').json(DONE);
  });
}
