import { type Endpoint, type Input, pathOf, type Reply } from '@pickup/core/api/endpoint';

export class Client {
  constructor(
    readonly url: () => string,
    readonly token?: string,
  ) {}

  /** Any request, with whatever status comes back. A string or form body is sent as it is. */
  async send(
    method: string,
    path: string,
    body?: unknown,
    headers?: Record<string, string>,
  ): Promise<{ status: number; body: any; headers: Headers }> {
    const isForm = body instanceof FormData;
    const response = await fetch(this.url() + path, {
      method,
      redirect: 'manual',
      headers: {
        ...(this.token && { Authorization: `Bearer ${this.token}` }),
        ...(body !== undefined && !isForm && { 'Content-Type': 'application/json' }),
        ...headers,
      },
      body: isForm || typeof body === 'string' ? body : JSON.stringify(body),
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: await (isJson ? response.json() : response.text()),
    };
  }

  /** A described call, with whatever status comes back. */
  attempt<E extends Endpoint>(endpoint: E, input?: Input<E>) {
    const { params, query = {}, body }: any = input ?? {};
    const search = new URLSearchParams(
      Object.entries<any>(query).filter(([, value]) => value != null),
    );
    return this.send(
      endpoint.method,
      `${pathOf(endpoint, params)}${search.size ? `?${search}` : ''}`,
      body,
    );
  }

  /** A described call that must succeed, and whose reply must fit its schema. */
  async call<E extends Endpoint>(endpoint: E, input?: Input<E>): Promise<Reply<E>> {
    const { status, body } = await this.attempt(endpoint, input);
    if (status !== (endpoint.status ?? 200)) {
      throw new Error(
        `${endpoint.method} ${endpoint.path} gave ${status}: ${JSON.stringify(body)}`,
      );
    }
    endpoint.reply.parse(body);
    return body;
  }
}
