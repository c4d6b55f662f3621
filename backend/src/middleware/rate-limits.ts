import { MINUTE_MS } from '@pickup/core/rules/days';
import type { Request, RequestHandler, Response } from 'express';
import { ipKeyGenerator, MemoryStore, type Options } from 'express-rate-limit';
import { tooMany } from '../refusal';

// Enough for a whole gym signing up behind one address.
const PUBLIC_CALLS_PER_MINUTE = 300;

// The library's own middleware costs a tenth of a short call, so only its counter is used.
function limitBy(
  keyOf: (request: Request, response: Response) => string,
  limit: number,
): RequestHandler {
  const counts = new MemoryStore();
  counts.init({ windowMs: MINUTE_MS } as Options);
  return async (request, response, next) => {
    const { totalHits } = await counts.increment(keyOf(request, response));
    if (totalHits <= limit) return next();
    response.setHeader('Retry-After', 60);
    throw tooMany('That is too many requests. Wait a minute and try again.');
  };
}

export function limitByAddress(): RequestHandler {
  return limitBy(({ ip }) => ipKeyGenerator(ip ?? ''), PUBLIC_CALLS_PER_MINUTE);
}

export function limitByAccount(limit: number): RequestHandler {
  return limitBy((_request, response) => response.locals.me.id, limit);
}
