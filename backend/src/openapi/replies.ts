import { problemSchema } from '@pickup/core/api/problem';
import { z } from 'zod';
import type { ZodOpenApiContentObject, ZodOpenApiResponseObject } from 'zod-openapi';

export const refusalSchema = z.object({ error: problemSchema }).meta({ id: 'Refusal' });

export function json(schema: z.ZodType): { content: ZodOpenApiContentObject } {
  return { content: { 'application/json': { schema } } };
}

function refusal(id: string, description: string): ZodOpenApiResponseObject {
  return { id, description, ...json(refusalSchema) };
}

const REFUSALS = {
  400: refusal('Invalid', 'The input is wrong. `field` names the part at fault'),
  401: refusal('SignedOut', 'The token or the password is missing, wrong or has ended'),
  403: refusal('Forbidden', 'The caller may not do this, or has no profile yet'),
  404: refusal('NotFound', 'It does not exist, or is hidden from the caller'),
  409: refusal('Conflict', 'Its present state does not allow this. `code` says why'),
  413: refusal('TooLarge', 'The body or the file is over its limit'),
  415: refusal('Unsupported', 'The file is not a photo or a video that can be read'),
  429: refusal('RateLimited', 'Too many calls or wrong guesses. Wait, then try again'),
  503: refusal('Unavailable', 'The server is starting or cannot reach its database. Try again'),
  507: refusal('StorageFull', 'The server’s disk is full, and nothing was stored'),
  default: refusal('Failed', 'Any other failure'),
};

export function refusals(
  ...statuses: (keyof typeof REFUSALS)[]
): Record<string, ZodOpenApiResponseObject> {
  return Object.fromEntries(statuses.map((status) => [status, REFUSALS[status]]));
}
