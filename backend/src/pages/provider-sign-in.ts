import { check } from '@pickup/core/api/problem';
import express, { type ErrorRequestHandler, type RequestHandler, type Router } from 'express';
import type { App } from '../context';
import { providersOf } from '../features/auth/providers/configured';
import {
  callbackSchema,
  finishAttempt,
  startAttempt,
  startSchema,
} from '../features/auth/providers/flow';
import { limitByAddress } from '../middleware/rate-limits';
import { html, sendPage } from '../public-page';
import { accepted, Refusal } from '../refusal';

// These addresses open in a browser, where JSON would mean nothing to the player.
const explainRefusal: ErrorRequestHandler = (error: unknown, _request, response, next) => {
  if (!(error instanceof Refusal)) return next(error);
  sendPage(response, {
    status: error.status,
    title: 'Not signed in',
    body: html`<p>${error.message}</p>
      <p class="muted">Close this window to go back to Pickup.</p>`,
  });
};

export function raw(router: Router, app: App): void {
  const limit = limitByAddress();
  const readForm = express.urlencoded({ limit: '16kb' });
  for (const provider of providersOf(app)) {
    const start: RequestHandler = async (request, response) => {
      const asked = accepted(check(startSchema, request.query));
      response.redirect(303, await startAttempt(app, provider, asked));
    };
    // Apple posts a form, and Google uses the query.
    const callback: RequestHandler = async (request, response) => {
      const returned = accepted(check(callbackSchema, request.body ?? request.query));
      response.redirect(303, await finishAttempt(app, provider, returned));
    };
    router.get(`/auth/${provider.name}/start`, limit, start, explainRefusal);
    router.all(`/auth/${provider.name}/callback`, limit, readForm, callback, explainRefusal);
  }
}
