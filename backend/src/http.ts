import cors from 'cors';
import express, { type Express } from 'express';
import type { App } from './context';
import { loadFolder } from './load-folder';
import { replyWithError } from './middleware/errors';
import { serveRoutes } from './middleware/mount';
import type { Route, RouteModule } from './middleware/route';
import { securityHeaders } from './middleware/security-headers';
import { notFound } from './refusal';

async function loadModules(folder: string): Promise<RouteModule[]> {
  const modules = await loadFolder<RouteModule>(new URL(folder, import.meta.url));
  return modules.map(([, module]) => module);
}

export async function allRoutes(): Promise<Route[]> {
  return (await loadModules('./routes/')).flatMap((module) => module.routes ?? []);
}

export async function buildHttp(app: App): Promise<Express> {
  const http = express().set('trust proxy', app.config.TRUSTED_PROXIES);
  // Any origin may call: sign-in is by header, so a foreign page has no cookie to ride on.
  http.use(securityHeaders(app), cors());
  const routes = await allRoutes();
  http.use(serveRoutes(app, routes));
  for (const folder of ['./routes/', './pages/']) {
    for (const module of await loadModules(folder)) module.raw?.(http, app, routes);
  }
  http.use(() => {
    throw notFound('address');
  });
  return http.use(replyWithError(app.log));
}
