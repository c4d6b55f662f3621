// A stand-in for Apple and Google, written from their documented flows. It shows that our side keeps to
// those documents, and cannot show that the real services do.
import { generateKeyPairSync, type KeyObject, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express, { type RequestHandler } from 'express';
import { exportJWK, jwtVerify, SignJWT } from 'jose';

const APPLE = {
  issuer: 'https://appleid.apple.com',
  clientId: 'app.pickup.web',
  teamId: 'TEAM123456',
};
const GOOGLE = { issuer: 'accounts.google.com', clientId: 'pickup.apps.example', secret: 'shh' };

export const rsaKeys = () => generateKeyPairSync('rsa', { modulusLength: 2048 });

/** Who signs in next. `claims` are laid over the ID token's own. */
export interface Visitor {
  claims: Record<string, unknown>;
  /** Apple's unsigned `user` field. */
  user?: string;
  signWith?: KeyObject;
}

export async function startProviders() {
  const signing = rsaKeys();
  const developer = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const jwk = { ...(await exportJWK(signing.publicKey)), kid: 'one', alg: 'RS256', use: 'sig' };
  const codes = new Map<string, Visitor & { nonce: string; redirectUri: string }>();
  const state = {
    visitor: { claims: { sub: 'nobody' } } as Visitor,
    issued: [] as string[],
    revoked: [] as string[],
    down: false,
  };

  const consent =
    (method: string, wanted: Record<string, string>, cancelError: string): RequestHandler =>
    (request, response) => {
      const query = request.query as Record<string, string>;
      const wrong = Object.keys(wanted).find((name) => query[name] !== wanted[name]);
      if (wrong) return void response.status(400).send(`invalid_request: ${wrong}`);
      const code = randomUUID();
      codes.set(code, { ...state.visitor, nonce: query.nonce, redirectUri: query.redirect_uri });
      const form = (label: string, fields: Record<string, string | undefined>) =>
        `<form method="${method}" action="${query.redirect_uri}">${Object.entries({
          ...fields,
          state: query.state,
        })
          .map(([name, value]) =>
            value ? `<input type="hidden" name="${name}" value='${value}'>` : '',
          )
          .join('')}<button>${label}</button></form>`;
      response.send(
        `<link rel="icon" href="data:,">${form('Allow', { code, user: state.visitor.user })}${form('Cancel', { error: cancelError })}`,
      );
    };

  const client =
    (isKnown: (body: Record<string, string>) => Promise<unknown>): RequestHandler =>
    async (request, response, next) => {
      if (state.down) response.sendStatus(503);
      else if (await isKnown(request.body).catch(() => false)) next();
      else response.status(400).json({ error: 'invalid_client' });
    };
  const appleClient = client(async ({ client_id, client_secret }) => {
    const expected = {
      issuer: APPLE.teamId,
      subject: client_id,
      audience: APPLE.issuer,
      maxTokenAge: '180d',
    };
    const { protectedHeader } = await jwtVerify(client_secret, developer.publicKey, expected);
    return client_id === APPLE.clientId && protectedHeader.kid === 'KEY1234567';
  });
  const googleClient = client(
    async (body) => body.client_id === GOOGLE.clientId && body.client_secret === GOOGLE.secret,
  );

  const token =
    ({ issuer, clientId }: { issuer: string; clientId: string }): RequestHandler =>
    async ({ body }, response) => {
      const grant = codes.get(body.code);
      codes.delete(body.code);
      if (
        !grant ||
        grant.redirectUri !== body.redirect_uri ||
        body.grant_type !== 'authorization_code'
      )
        return void response.status(400).json({ error: 'invalid_grant' });
      const exp = Math.floor(Date.now() / 1000) + 600;
      const id_token = await new SignJWT({
        iss: issuer,
        aud: clientId,
        exp,
        nonce: grant.nonce,
        ...grant.claims,
      })
        .setProtectedHeader({ alg: 'RS256', kid: jwk.kid })
        .sign(grant.signWith ?? signing.privateKey);
      const refresh_token = issuer === APPLE.issuer ? randomUUID() : undefined;
      if (refresh_token) state.issued.push(refresh_token);
      response.json({ id_token, refresh_token, access_token: randomUUID(), token_type: 'Bearer' });
    };

  const appleAsks = {
    client_id: APPLE.clientId,
    response_type: 'code',
    response_mode: 'form_post',
    scope: 'name email',
  };
  const googleAsks = {
    client_id: GOOGLE.clientId,
    response_type: 'code',
    scope: 'openid email profile',
  };
  const server = express()
    .use(express.urlencoded())
    .get(
      ['/auth/keys', '/oauth2/v3/certs'],
      (_request, response) => void response.json({ keys: [jwk] }),
    )
    .get('/auth/authorize', consent('post', appleAsks, 'user_cancelled_authorize'))
    .get('/o/oauth2/v2/auth', consent('get', googleAsks, 'access_denied'))
    .post('/auth/token', appleClient, token(APPLE))
    .post('/token', googleClient, token(GOOGLE))
    .post('/auth/revoke', appleClient, (request, response) => {
      state.revoked.push(request.body.token);
      response.end();
    })
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return Object.assign(state, {
    settings: {
      APPLE_URL: url,
      APPLE_CLIENT_ID: APPLE.clientId,
      APPLE_TEAM_ID: APPLE.teamId,
      APPLE_KEY_ID: 'KEY1234567',
      APPLE_PRIVATE_KEY: String(
        developer.privateKey.export({ type: 'pkcs8', format: 'pem' }),
      ).replaceAll('\n', '\\n'),
      GOOGLE_URL: url,
      GOOGLE_CLIENT_ID: GOOGLE.clientId,
      GOOGLE_CLIENT_SECRET: GOOGLE.secret,
    },
    stop: () => void server.close().closeAllConnections(),
  });
}
export type Providers = Awaited<ReturnType<typeof startProviders>>;
