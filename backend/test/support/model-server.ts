import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

export interface ModelReply {
  status?: number;
  body: unknown;
}

export const LOADING: ModelReply = {
  status: 503,
  body: { error: { code: 503, type: 'unavailable_error', message: 'Loading model' } },
};

export function completion(content: object | string, finish_reason = 'stop'): ModelReply {
  const text = typeof content === 'string' ? content : JSON.stringify(content);
  return { body: { choices: [{ finish_reason, message: { role: 'assistant', content: text } }] } };
}

/** A stand-in for an OpenAI-compatible server. It fails until a test gives it an `answer`. */
export async function startModelServer() {
  const server = createServer(async (request, response) => {
    const { url, headers } = request;
    model.requests.push({ url, authorization: headers.authorization, body: await json(request) });
    const { status = 200, body } = await model.answer();
    response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const model = {
    requests: [] as { url?: string; authorization?: string; body: any }[],
    answer: (): ModelReply | Promise<ModelReply> => LOADING,
    settings: {
      INSIGHT_MODEL_URL: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
      INSIGHT_MODEL: 'stand-in',
      INSIGHT_MODEL_KEY: 'test-key',
    } as Record<string, string>,
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
  return model;
}
