import type { Checked, Problem } from '@pickup/core/api/problem';

/** A 4xx, with a message fit to show a player. `extra` goes beside `error` in the reply. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly problem: Problem,
    readonly extra?: object,
  ) {
    super(problem.message);
  }
}

export function invalid(field: string, message: string): Refusal {
  return new Refusal(400, { code: 'invalid', message, field });
}

export function forbidden(message: string, field?: string): Refusal {
  return new Refusal(403, { code: 'forbidden', message, field });
}

/** Also the answer for what exists but is hidden from the caller. */
export function notFound(thing: string, field?: string): Refusal {
  return new Refusal(404, { code: 'not_found', message: `That ${thing} was not found.`, field });
}

export function conflict(code: string, message: string, field?: string): Refusal {
  return new Refusal(409, { code, message, field });
}

export function tooMany(message: string): Refusal {
  return new Refusal(429, { code: 'rate_limited', message });
}

export function accepted<T>(checked: Checked<T>): T {
  if (checked.ok) return checked.value;
  throw new Refusal(400, checked.problems[0]);
}
