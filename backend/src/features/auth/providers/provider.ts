import { email, type ProviderName } from '@pickup/core/api/auth';
import { jwtVerify, type JWTPayload, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';

const TIMEOUT_MS = 10_000;

/** Who a provider says has signed in. */
export interface Identity {
  provider: ProviderName;
  subject: string;
  /** Only an address that the provider vouches for. */
  email?: string;
  name?: string;
  /** Kept only for a provider that wants it back when the account is deleted. */
  refreshToken?: string;
}

export interface Provider {
  name: ProviderName;
  /** Where the player is sent. `redirect_uri`, `state` and `nonce` are added to it. */
  authorizeUrl: string;
  /** The `error` that it returns when the player backs out. */
  cancelError: string;
  identify(returned: {
    code: string;
    redirectUri: string;
    nonce: string;
    user?: string;
  }): Promise<Identity>;
  revoke?(refreshToken: string): Promise<void>;
}

export async function postForm(url: string, fields: Record<string, string>): Promise<Response> {
  const response = await fetch(url, {
    method: 'POST',
    body: new URLSearchParams(fields),
    redirect: 'error',
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  if (!response.ok)
    throw new Error(`${url} answered ${response.status}: ${(await response.text()).slice(0, 200)}`);
  return response;
}

const tokensSchema = z.object({ id_token: z.string(), refresh_token: z.string().optional() });

export async function exchangeCode(
  url: string,
  fields: Record<'client_id' | 'client_secret' | 'code' | 'redirect_uri', string>,
): Promise<z.infer<typeof tokensSchema>> {
  const response = await postForm(url, { grant_type: 'authorization_code', ...fields });
  return tokensSchema.parse(await response.json());
}

interface Expected {
  keys: JWTVerifyGetKey;
  issuer: string | string[];
  audience: string;
  nonce: string;
}

export async function verifyIdToken(
  token: string,
  { keys, nonce, ...expected }: Expected,
): Promise<JWTPayload & { sub: string }> {
  const { payload } = await jwtVerify(token, keys, {
    ...expected,
    algorithms: ['RS256'],
    requiredClaims: ['exp'],
  });
  if (payload.nonce !== nonce) throw new Error('The ID token is for another nonce');
  return { ...payload, sub: z.string().min(1).max(255).parse(payload.sub) };
}

/** Apple sends `email_verified` as a boolean or as a string. */
export function verifiedEmail(claims: JWTPayload): string | undefined {
  const verified = claims.email_verified === true || claims.email_verified === 'true';
  return verified ? email.safeParse(claims.email).data : undefined;
}
