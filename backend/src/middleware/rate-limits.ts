import { MINUTE_MS } from '@pickup/core/rules/days';
import type { RequestHandler } from 'express';
import { type Options, rateLimit } from 'express-rate-limit';
import { tooMany } from '../refusal';

// Enough for a whole gym signing up behind one address.
const PUBLIC_CALLS_PER_MINUTE = 300;

const shared: Partial<Options> = {
  windowMs: MINUTE_MS,
  legacyHeaders: false,
  validate: false,
  handler(_request, response, next) {
    response.setHeader('Retry-After', 60);
    next(tooMany('That is too many requests. Wait a minute and try again.'));
  },
};

export function limitByAddress(): RequestHandler {
  return rateLimit({ ...shared, limit: PUBLIC_CALLS_PER_MINUTE });
}

export function limitByAccount(limit: number): RequestHandler {
  return rateLimit({
    ...shared,
    limit,
    keyGenerator: (_request, response) => response.locals.me.id,
  });
}
