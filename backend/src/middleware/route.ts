import type { Endpoint, Parsed, Reply } from '@pickup/core/api/endpoint';
import type { Request, Response, Router } from 'express';
import type { App } from '../context';
import type { Db } from '../db/types';
import type { Caller } from '../features/auth/sign-ins';

export type Call<E extends Endpoint> = Parsed<E> & {
  app: App;
  db: Db;
  me: E extends { access: 'public' } ? undefined : Caller;
  request: Request;
  response: Response;
};

export interface Route {
  endpoint: Endpoint;
  handle(call: never): Promise<unknown>;
}

/** What a file in `routes/` or `pages/` exports. `raw` is for replies that are not JSON. */
export interface RouteModule {
  routes?: Route[];
  raw?(router: Router, app: App, routes: readonly Route[]): void;
}

export function route<E extends Endpoint>(
  endpoint: E,
  handle: (call: Call<E>) => Promise<Reply<E>>,
): Route {
  return { endpoint, handle };
}
