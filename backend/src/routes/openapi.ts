import type { Router } from 'express';
import type { App } from '../context';
import type { Route } from '../middleware/route';

export function raw(router: Router, { publicUrl }: App, routes: readonly Route[]): void {
  let document: object | undefined;
  router.get('/openapi.json', async (_request, response) => {
    const { describeApi } = await import('../openapi/describe');
    document ??= describeApi(
      publicUrl,
      routes.map((route) => route.endpoint),
    );
    response.json(document);
  });
}
