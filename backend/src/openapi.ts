import { accessOf, type Endpoint } from '@pickup/core/api/endpoint';
import { problemSchema } from '@pickup/core/api/problem';
import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
} from 'zod-openapi';

const refusal = z.object({ error: problemSchema }).meta({ id: 'Refusal' });
const json = (schema: z.ZodType): { content: Record<string, { schema: z.ZodType }> } => ({
  content: { 'application/json': { schema } },
});

function operationOf(endpoint: Endpoint): ZodOpenApiOperationObject {
  const access = accessOf(endpoint);
  return {
    summary: endpoint.summary,
    description: `Access: ${access}.`,
    tags: [endpoint.path.split('/')[1] ?? ''],
    security: access === 'public' ? [] : [{ bearer: [] }],
    requestParams: { path: endpoint.params ?? z.object(), query: endpoint.query ?? z.object() },
    requestBody: endpoint.body && json(endpoint.body),
    responses: {
      [String(endpoint.status ?? 200)]: { description: 'Done', ...json(endpoint.reply) },
      '4XX': { description: 'Refused, with a message fit to show a player', ...json(refusal) },
    },
  };
}

/** The OpenAPI description, made from the very schemas that the server parses with. */
export function describeApi(publicUrl: string, endpoints: readonly Endpoint[]): object {
  const paths: ZodOpenApiPathsObject = {};
  for (const endpoint of endpoints) {
    const path = endpoint.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [endpoint.method.toLowerCase()]: operationOf(endpoint) };
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Pickup API', version: '1.0.0' },
    servers: [{ url: publicUrl }],
    components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    paths,
  });
}
