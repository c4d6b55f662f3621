import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { Refusal } from '../refusal';

const PARSER_FAULTS: Record<string, string> = {
  'entity.parse.failed': 'The request body is not valid JSON.',
  'entity.too.large': 'The request body is over the limit of 256 KB.',
};

/** Express and its body parser mark the caller's mistakes with a 4xx `status`. */
function asRefusal(error: unknown): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (!(error instanceof Error) || !('status' in error)) return undefined;
  const status = Number(error.status);
  if (!(status >= 400 && status < 500)) return undefined;
  const known = 'type' in error ? PARSER_FAULTS[String(error.type)] : undefined;
  const message = status === 404 ? 'That file was not found.' : (known ?? error.message);
  return new Refusal(status, { code: status === 413 ? 'too_large' : 'bad_request', message });
}

export function replyWithError(log: Logger): ErrorRequestHandler {
  return (err: unknown, request, response, next) => {
    const refusal = asRefusal(err);
    if (!refusal)
      log.error({ err, method: request.method, route: request.route?.path }, 'call failed');
    if (response.headersSent) return next(err);
    const error = refusal?.problem ?? {
      code: 'server_error',
      message: 'Something went wrong on our side. Try again.',
    };
    response
      .status(refusal?.status ?? 500)
      .type('json')
      .json({ error, ...refusal?.extra });
  };
}
